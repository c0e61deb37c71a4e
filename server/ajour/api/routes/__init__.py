from ajour.api.routes import (
    auth,
    companies,
    company_list,
    health,
    media,
    memberships,
    messages,
    profile,
    tasks,
    team_notes,
    staff,
)

ROUTERS = [
    auth.router,
    companies.router,
    company_list.router,
    health.router,
    media.router,
    memberships.router,
    messages.router,
    profile.router,
    tasks.router,
    team_notes.router,
    staff.router,
]
