"""The access table: the outcome that each kind of caller gets under each rule."""

from typing import NamedTuple


class Rule(NamedTuple):
    owner: int
    client_employee: int
    team_member: int
    manager: int
    other_staff: int
    non_member: int
    removed_member: int
    anonymous: int


CALLERS = Rule._fields
OK = 200  # Stands for every 2xx status.

# fmt: off
#                   owner  client    team    manager  other  non-    removed  anonymous
#                          employee  member           staff  member  member
# A company's resources.
MEMBERS      = Rule(OK,    OK,       OK,     OK,      404,   404,    404,     401)
CONFIDENTIAL = Rule(OK,    403,      OK,     OK,      404,   404,    404,     401)
OWNER        = Rule(OK,    403,      403,    403,     404,   404,    404,     401)
TEAM         = Rule(403,   403,      OK,     OK,      404,   404,    404,     401)
MANAGER      = Rule(403,   403,      403,    OK,      404,   404,    404,     401)
# The owner's second company, which is pending and has no team.
PENDING      = Rule(OK,    404,      404,    OK,      404,   404,    404,     401)
# The owner's device, notification or unattached upload.
PERSONAL     = Rule(OK,    404,      404,    404,     404,   404,    404,     401)
# Routes outside any company.
PUBLIC       = Rule(OK,    OK,       OK,     OK,      OK,    OK,     OK,      OK)
ANY_USER     = Rule(OK,    OK,       OK,     OK,      OK,    OK,     OK,      401)
ANY_CLIENT   = Rule(OK,    OK,       409,    409,     409,   OK,     OK,      401)
ANY_STAFF    = Rule(403,   403,      OK,     OK,      OK,    403,    403,     401)
ANY_MANAGER  = Rule(403,   403,      403,    OK,      403,   403,    403,     401)
# fmt: on


def list_allowed_callers(rule):
    return [caller for caller, status in rule._asdict().items() if status == OK]


def list_denied_callers(rule):
    return [caller for caller, status in rule._asdict().items() if status != OK]
