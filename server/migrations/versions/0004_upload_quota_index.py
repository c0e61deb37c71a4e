"""Index the media by uploader for the upload quota"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(op.f("ix_media_uploader_id_created_at"), "media", ["uploader_id", "created_at"])


def downgrade() -> None:
    op.drop_index(op.f("ix_media_uploader_id_created_at"), table_name="media")
