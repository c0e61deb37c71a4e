"""Store the search text of attachments, and index reports by form and period"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        op.f("ix_reports_form_period_company_id"),
        "reports",
        ["form", "period", "company_id"],
        postgresql_where=sa.text("retracted_at IS NULL"),
    )
    op.add_column("attachments", sa.Column("search_text", sa.Text(), server_default="", nullable=False))
    # Under the C collation lower() folds exactly the ASCII letters, whatever the database's locale is.
    op.execute("""
        CREATE FUNCTION set_attachment_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.search_text := translate(
                lower(concat_ws(
                    ' ',
                    (SELECT file_name FROM media WHERE id = NEW.media_id),
                    NEW.counterparty,
                    (SELECT body FROM messages WHERE id = NEW.message_id)
                ) COLLATE "C"),
                'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЁё',
                'абвгдежзийклмнопрстуфхцчшщъыьэюяее'
            );
            RETURN NEW;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER set_search_text BEFORE INSERT OR UPDATE OF media_id, counterparty, message_id, search_text
        ON attachments FOR EACH ROW EXECUTE FUNCTION set_attachment_search_text()
    """)
    # Assigning any value to search_text runs the trigger above. The argument names the referencing column.
    op.execute("""
        CREATE FUNCTION reset_attachment_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            EXECUTE format('UPDATE attachments SET search_text = DEFAULT WHERE %I = $1', TG_ARGV[0]) USING NEW.id;
            RETURN NULL;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER reset_search_text AFTER UPDATE OF body ON messages
        FOR EACH ROW EXECUTE FUNCTION reset_attachment_search_text('message_id')
    """)
    op.execute("""
        CREATE TRIGGER reset_search_text AFTER UPDATE OF file_name ON media
        FOR EACH ROW EXECUTE FUNCTION reset_attachment_search_text('media_id')
    """)
    op.execute("UPDATE attachments SET search_text = DEFAULT")


def downgrade() -> None:
    op.execute("DROP FUNCTION reset_attachment_search_text, set_attachment_search_text CASCADE")
    op.drop_column("attachments", "search_text")
    op.drop_index(op.f("ix_reports_form_period_company_id"), table_name="reports")
