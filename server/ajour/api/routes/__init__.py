from ajour.api.routes import (
    auth,
    companies,
    company_list,
    health,
    media,
    profile,
)

ROUTERS = [
    auth.router,
    companies.router,
    company_list.router,
    health.router,
    media.router,
    profile.router,
]
