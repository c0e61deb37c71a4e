"""Add placeholder accounts for invitations to a staff member's identifier"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("users", sa.Column("placeholder_identifier", sa.Text(), nullable=True))
    op.create_unique_constraint(op.f("uq_users_placeholder_identifier"), "users", ["placeholder_identifier"])


def downgrade() -> None:
    op.drop_column("users", "placeholder_identifier")
