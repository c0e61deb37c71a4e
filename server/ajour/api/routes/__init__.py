from ajour.api.routes import (
    auth,
    companies,
    company_list,
    health,
    media,
    memberships,
    profile,
)

ROUTERS = [
    auth.router,
    companies.router,
    company_list.router,
    health.router,
    media.router,
    memberships.router,
    profile.router,
]
