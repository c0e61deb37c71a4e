"""Make the activity log append-only"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON activity_entries
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification()
    """)


def downgrade() -> None:
    op.execute("DROP TRIGGER append_only ON activity_entries")
    op.execute("DROP FUNCTION refuse_modification")
