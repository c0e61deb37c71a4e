from ajour.api.routes import (
    auth,
    companies,
    company_list,
    health,
    media,
    memberships,
    profile,
    tasks,
    team_notes,
)

ROUTERS = [
    auth.router,
    companies.router,
    company_list.router,
    health.router,
    media.router,
    memberships.router,
    profile.router,
    tasks.router,
    team_notes.router,
]
