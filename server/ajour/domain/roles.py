"""Roles, and the access table that maps them to permissions."""

from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    EMPLOYEE = "employee"
    PAYROLL = "payroll"
    PRIMARY = "primary"
    TAX = "tax"
    MANAGER = "manager"


class StaffRole(StrEnum):
    PAYROLL = "payroll"
    PRIMARY = "primary"
    TAX = "tax"
    MANAGER = "manager"


CLIENT_ROLES = (Role.OWNER, Role.EMPLOYEE)
TEAM_ROLES = (Role.MANAGER, Role.PRIMARY, Role.PAYROLL, Role.TAX)


class Permission(StrEnum):
    MEMBER = "member"  # Chat, tasks, sent documents, document requests, the team.
    CONFIDENTIAL = "confidential"  # Confidential messages, payroll, reports, demands, statements, the fee.
    OWNER = "owner"  # Decide payment orders; change users and integrations.
    TEAM = "team"  # Create orders, reports, demands and requests; review documents; close tasks.
    MANAGER = "manager"  # Assign teams, activate, suspend, set the plan.


def get_permissions(role: Role, staff_role: StaffRole | None) -> list[Permission]:
    """Return what a user with the account-wide `staff_role` may do in a company where they hold `role`."""
    if staff_role is StaffRole.MANAGER:
        return [Permission.MEMBER, Permission.CONFIDENTIAL, Permission.TEAM, Permission.MANAGER]
    if role in TEAM_ROLES:
        return [Permission.MEMBER, Permission.CONFIDENTIAL, Permission.TEAM]
    if role is Role.OWNER:
        return [Permission.MEMBER, Permission.CONFIDENTIAL, Permission.OWNER]
    return [Permission.MEMBER]
