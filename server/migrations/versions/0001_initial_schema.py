"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("taxes", "employees", "documents", "service", name="articlecategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("english_title", sa.Text(), nullable=True),
        sa.Column("english_body_markdown", sa.Text(), nullable=True),
        sa.Column("is_bundled", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("legal_form", sa.Enum("llc", "sole", name="legalform", native_enum=False, length=32), nullable=False),
        sa.Column("inn", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "industry",
            sa.Enum(
                "retail",
                "wholesale",
                "manufacturing",
                "construction",
                "catering",
                "services",
                "franchise",
                "other",
                name="industry",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("employee_count", sa.BigInteger(), nullable=False),
        sa.Column("monthly_ops", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "active", "suspended", name="companystate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("fee_override_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("guarantee_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("kpp", sa.Text(), nullable=True),
        sa.Column("oktmo", sa.Text(), nullable=True),
        sa.Column("director_name", sa.Text(), nullable=True),
        sa.Column(
            "tax_regime",
            sa.Enum(
                "general",
                "simplified_income",
                "simplified_profit",
                "patent",
                name="taxregime",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("bank_name", sa.Text(), nullable=True),
        sa.Column("bank_bik", sa.Text(), nullable=True),
        sa.Column("bank_account", sa.Text(), nullable=True),
        sa.Column("bank_correspondent_account", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(
        op.f("ix_companies_inn"), "companies", ["inn"], unique=True, postgresql_where=sa.text("state <> 'pending'")
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address_created_at"),
        "sign_in_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_identifier_created_at"), "sign_in_codes", ["identifier", "created_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("ru", "en", name="language", native_enum=False, length=32), nullable=False),
        sa.Column(
            "staff_role",
            sa.Enum("payroll", "primary", "tax", "manager", name="staffrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_display_name_id"),
        "users",
        ["display_name", "id"],
        unique=False,
        postgresql_where=sa.text("staff_role IS NOT NULL"),
    )
    op.create_table(
        "activity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "request_created",
                "request_cancelled",
                "document_sent",
                "document_accepted",
                "document_returned",
                "document_removed",
                "order_created",
                "order_approved",
                "order_rejected",
                "order_cancelled",
                "order_expired",
                "order_paid",
                "statement_uploaded",
                "report_filed",
                "report_retracted",
                "demand_received",
                "demand_answering",
                "demand_closed",
                "access_granted",
                "access_revoked",
                "company_activated",
                "company_suspended",
                "tax_regime_changed",
                "became_employer",
                "archive_exported",
                name="activityaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "actor_role",
            sa.Enum(
                "owner", "employee", "payroll", "primary", "tax", "manager", name="role", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "subject_role",
            sa.Enum(
                "owner", "employee", "payroll", "primary", "tax", "manager", name="role", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_activity_entries_actor_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_activity_entries_company_id")),
        sa.ForeignKeyConstraint(["subject_user_id"], ["users.id"], name=op.f("fk_activity_entries_subject_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entries")),
    )
    op.create_index(
        op.f("ix_activity_entries_company_id_action_created_at"),
        "activity_entries",
        ["company_id", "action", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_entries_company_id_created_at"),
        "activity_entries",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_push_token"), "auth_sessions", ["push_token"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bank_statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("document_count", sa.BigInteger(), nullable=False),
        sa.Column("debit_total_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("credit_total_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("new_payment_count", sa.BigInteger(), nullable=False),
        sa.Column("paid_order_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_bank_statements_company_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_bank_statements_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_statements")),
    )
    op.create_index(
        op.f("ix_bank_statements_company_id_created_at_id"),
        "bank_statements",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "employees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("position", sa.Text(), nullable=False),
        sa.Column("hire_date", sa.Date(), nullable=False),
        sa.Column("inn", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("monthly_salary_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("passport_number", sa.Text(), nullable=True),
        sa.Column("dismissal_date", sa.Date(), nullable=True),
        sa.Column("is_tax_resident", sa.Boolean(), nullable=False),
        sa.Column("is_single_parent", sa.Boolean(), nullable=False),
        sa.Column("children", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("prior_service_months", sa.BigInteger(), nullable=True),
        sa.Column("prior_earnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_employees_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employees")),
    )
    op.create_index(
        op.f("ix_employees_company_id_sort_name_id"), "employees", ["company_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "integrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "system",
            sa.Enum("warehouse_a", "erp_b", name="integrationsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("off", "connecting", "on", "error", name="integrationstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "credentials_rejected",
                "credentials_unreadable",
                "access_denied",
                "organization_not_found",
                "not_published",
                "address_not_allowed",
                "unreachable",
                "rate_limited",
                "invalid_response",
                "too_many_documents",
                "internal",
                name="syncerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("encrypted_credentials", sa.LargeBinary(), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_id", sa.Uuid(), nullable=True),
        sa.Column("manual_sync_count", sa.BigInteger(), nullable=False),
        sa.Column("manual_sync_window_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_integrations_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_integrations")),
        sa.UniqueConstraint("company_id", "system", name=op.f("uq_integrations_company_id_system")),
    )
    op.create_index(op.f("ix_integrations_next_sync_at"), "integrations", ["next_sync_at"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum(
                "uploader", "company", "confidential", "removed", name="mediavisibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("page_count", sa.BigInteger(), nullable=True),
        sa.Column("width", sa.BigInteger(), nullable=True),
        sa.Column("height", sa.BigInteger(), nullable=True),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("has_content", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_media_company_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_company_id_sha256"), "media", ["company_id", "sha256"], unique=False)
    op.create_index(op.f("ix_media_visibility_has_content"), "media", ["visibility", "has_content"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "employee", "payroll", "primary", "tax", "manager", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_substitute", sa.Boolean(), nullable=False),
        sa.Column("invited_identifier", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_memberships_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "company_id", "role", name=op.f("uq_memberships_user_id_company_id_role")),
    )
    op.create_index(op.f("ix_memberships_company_id"), "memberships", ["company_id"], unique=False)
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("messages_dismissed_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "read_markers",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_read_markers_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id")),
        sa.PrimaryKeyConstraint("company_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("sid", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_socket_connections_user_id")),
        sa.PrimaryKeyConstraint("sid", name=op.f("pk_socket_connections")),
    )
    op.create_index(op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False)
    op.create_table(
        "synced_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "system",
            sa.Enum("warehouse_a", "erp_b", name="integrationsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("sync_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "invoice_issued",
                "invoice_received",
                "shipment",
                "supply",
                "act_issued",
                "act_received",
                name="synceddocumenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=True),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_posted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_synced_documents_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_synced_documents")),
    )
    op.create_index(
        op.f("ix_synced_documents_company_id_system_document_date_id"),
        "synced_documents",
        ["company_id", "system", "document_date", "id"],
        unique=False,
    )
    op.create_table(
        "team_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_team_notes_company_id")),
        sa.ForeignKeyConstraint(["editor_id"], ["users.id"], name=op.f("fk_team_notes_editor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_notes")),
    )
    op.create_index(
        op.f("ix_team_notes_company_id_updated_at"), "team_notes", ["company_id", "updated_at"], unique=False
    )
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("annual", "unpaid", "study", "sick", name="absencekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("has_documents", sa.Boolean(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_absences_company_id")),
        sa.ForeignKeyConstraint(["employee_id"], ["employees.id"], name=op.f("fk_absences_employee_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(
        op.f("ix_absences_company_id_certificate_number"),
        "absences",
        ["company_id", "certificate_number"],
        unique=True,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_absences_employee_id_start_date_id"), "absences", ["employee_id", "start_date", "id"], unique=False
    )
    op.create_table(
        "demands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("authority", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("received_at", sa.Date(), nullable=False),
        sa.Column("response_due_date", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("received", "answering", "closed", name="demandstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_demands_company_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_demands_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_demands")),
        sa.UniqueConstraint("media_id", name=op.f("uq_demands_media_id")),
    )
    op.create_index(
        op.f("ix_demands_company_id_received_at_created_at"),
        "demands",
        ["company_id", "received_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "payment_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("payee_inn", sa.Text(), nullable=False),
        sa.Column("payee_kpp", sa.Text(), nullable=True),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("is_confidential", sa.Boolean(), nullable=False),
        sa.Column("is_single_tax_payment", sa.Boolean(), nullable=False),
        sa.Column("source_media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=True),
        sa.Column("bank_bik", sa.Text(), nullable=True),
        sa.Column("bank_account", sa.Text(), nullable=True),
        sa.Column("bank_correspondent_account", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "awaiting",
                "approved",
                "rejected",
                "expired",
                "cancelled",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_payment_orders_author_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payment_orders_company_id")),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_payment_orders_decided_by")),
        sa.ForeignKeyConstraint(["source_media_id"], ["media.id"], name=op.f("fk_payment_orders_source_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_orders")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_payment_orders_company_id_number")),
    )
    op.create_index(
        op.f("ix_payment_orders_company_id_due_date"),
        "payment_orders",
        ["company_id", "due_date"],
        unique=False,
        postgresql_where=sa.text("state = 'awaiting'"),
    )
    op.create_index(
        op.f("ix_payment_orders_company_id_payee_inn"), "payment_orders", ["company_id", "payee_inn"], unique=False
    )
    op.create_index(
        op.f("ix_payment_orders_company_id_state_changed_at_number"),
        "payment_orders",
        ["company_id", "state_changed_at", "number"],
        unique=False,
    )
    op.create_index(op.f("ix_payment_orders_source_media_id"), "payment_orders", ["source_media_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column(
            "authority",
            sa.Enum(
                "tax", "pension_social", "statistics", "other", name="reportauthority", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "form",
            sa.Enum(
                "simplified_tax_return",
                "advance_tax_notice",
                "vat_return",
                "profit_tax_return",
                "personal_tax_return",
                "financial_statements",
                "payroll_tax_notice",
                "month_end_tax_notice",
                "contributions_report",
                "withheld_tax_report",
                "personal_data_report",
                "injury_insurance_report",
                "service_record_report",
                name="reportform",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("filed_at", sa.Date(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retracted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_reports_company_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_reports_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("media_id", name=op.f("uq_reports_media_id")),
    )
    op.create_index(
        op.f("ix_reports_company_id_filed_at_created_at"),
        "reports",
        ["company_id", "filed_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "bot_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("ndfl2", "payments", "vacation", "sick", name="botjobtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("employee_name", sa.Text(), nullable=True),
        sa.Column("absence_id", sa.Uuid(), nullable=True),
        sa.Column("is_absence_cancelled", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "running", "done", "failed", name="botjobstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=True),
        sa.Column("net_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("result_media_id", sa.Uuid(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("error_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["absence_id"], ["absences.id"], name=op.f("fk_bot_jobs_absence_id")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_bot_jobs_author_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_bot_jobs_company_id")),
        sa.ForeignKeyConstraint(["result_media_id"], ["media.id"], name=op.f("fk_bot_jobs_result_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bot_jobs")),
    )
    op.create_index(op.f("ix_bot_jobs_absence_id"), "bot_jobs", ["absence_id"], unique=False)
    op.create_index(
        op.f("ix_bot_jobs_company_id_created_at_id"), "bot_jobs", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bot_jobs_company_id_type_number"), "bot_jobs", ["company_id", "type", "number"], unique=False
    )
    op.create_table(
        "document_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum(
                "invoice", "act", "waybill", "contract", "bank", "other", name="doctype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=True),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column("demand_id", sa.Uuid(), nullable=True),
        sa.Column("is_confidential", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "answered", "returned", "closed", "cancelled", name="requeststate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("return_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_document_requests_author_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_document_requests_company_id")),
        sa.ForeignKeyConstraint(["demand_id"], ["demands.id"], name=op.f("fk_document_requests_demand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_requests")),
    )
    op.create_index(
        op.f("ix_document_requests_company_id_month_created_at"),
        "document_requests",
        ["company_id", "month", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_requests_company_id_state"), "document_requests", ["company_id", "state"], unique=False
    )
    op.create_index(op.f("ix_document_requests_demand_id"), "document_requests", ["demand_id"], unique=False)
    op.create_table(
        "payroll_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("absence_id", sa.Uuid(), nullable=True),
        sa.Column("accrual_month", sa.Date(), nullable=False),
        sa.Column(
            "payment_type",
            sa.Enum(
                "advance",
                "salary",
                "bonus",
                "vacation_pay",
                "sick_pay",
                name="paymenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("gross_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("deduction_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("tax_kopecks", sa.BigInteger(), nullable=False),
        sa.Column(
            "source", sa.Enum("calculated", "entered", name="entrysource", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_deduction_entered", sa.Boolean(), nullable=False),
        sa.Column("is_tax_entered", sa.Boolean(), nullable=False),
        sa.Column("monthly_salary_kopecks", sa.BigInteger(), nullable=True),
        sa.Column("paid_day_count", sa.BigInteger(), nullable=True),
        sa.Column("bonus_period", sa.Text(), nullable=True),
        sa.Column("is_for_time_worked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["absence_id"], ["absences.id"], name=op.f("fk_payroll_entries_absence_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payroll_entries_company_id")),
        sa.ForeignKeyConstraint(["employee_id"], ["employees.id"], name=op.f("fk_payroll_entries_employee_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payroll_entries")),
        sa.UniqueConstraint("absence_id", name=op.f("uq_payroll_entries_absence_id")),
    )
    op.create_index(
        op.f("ix_payroll_entries_employee_id_accrual_month_paid_on_id"),
        "payroll_entries",
        ["employee_id", "accrual_month", "paid_on", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payroll_entries_employee_id_accrual_month_payment_type"),
        "payroll_entries",
        ["employee_id", "accrual_month", "payment_type"],
        unique=True,
        postgresql_where=sa.text("payment_type IN ('advance', 'salary')"),
    )
    op.create_table(
        "bank_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=False),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("payee_inn", sa.Text(), nullable=False),
        sa.Column("payee_account", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("is_supplier_payment", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "matched",
                "other_details",
                "paid_twice",
                "unapproved",
                "bank_fee",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("document_request_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_bank_payments_company_id")),
        sa.ForeignKeyConstraint(
            ["document_request_id"], ["document_requests.id"], name=op.f("fk_bank_payments_document_request_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["payment_orders.id"], name=op.f("fk_bank_payments_order_id")),
        sa.ForeignKeyConstraint(["statement_id"], ["bank_statements.id"], name=op.f("fk_bank_payments_statement_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_payments")),
        sa.UniqueConstraint("company_id", "fingerprint", name=op.f("uq_bank_payments_company_id_fingerprint")),
    )
    op.create_index(
        op.f("ix_bank_payments_company_id_paid_on_id"), "bank_payments", ["company_id", "paid_on", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bank_payments_company_id_payee_inn"), "bank_payments", ["company_id", "payee_inn"], unique=False
    )
    op.create_index(op.f("ix_bank_payments_order_id"), "bank_payments", ["order_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("text", "file", "bot", "system", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "author_role",
            sa.Enum(
                "owner", "employee", "payroll", "primary", "tax", "manager", name="role", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_confidential", sa.Boolean(), nullable=False),
        sa.Column("client_temp_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("quote_author_id", sa.Uuid(), nullable=True),
        sa.Column("quote_text", sa.Text(), nullable=True),
        sa.Column("system_code", sa.Text(), nullable=True),
        sa.Column("system_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("task_state", sa.Enum("open", "done", name="taskstate", native_enum=False, length=32), nullable=True),
        sa.Column("task_due", sa.Date(), nullable=True),
        sa.Column(
            "assignee_role",
            sa.Enum("payroll", "primary", "tax", "manager", name="staffrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("task_closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("bot_job_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("demand_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("document_request_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(["bot_job_id"], ["bot_jobs.id"], name=op.f("fk_messages_bot_job_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")),
        sa.ForeignKeyConstraint(["demand_id"], ["demands.id"], name=op.f("fk_messages_demand_id")),
        sa.ForeignKeyConstraint(
            ["document_request_id"], ["document_requests.id"], name=op.f("fk_messages_document_request_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["payment_orders.id"], name=op.f("fk_messages_order_id")),
        sa.ForeignKeyConstraint(["quote_author_id"], ["users.id"], name=op.f("fk_messages_quote_author_id")),
        sa.ForeignKeyConstraint(["reply_to_id"], ["messages.id"], name=op.f("fk_messages_reply_to_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_messages_report_id")),
        sa.ForeignKeyConstraint(["task_closed_by_id"], ["users.id"], name=op.f("fk_messages_task_closed_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "company_id", "author_id", "client_temp_id", name=op.f("uq_messages_company_id_author_id_client_temp_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_bot_job_id"),
        "messages",
        ["bot_job_id"],
        unique=False,
        postgresql_where=sa.text("bot_job_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_company_id_created_at"), "messages", ["company_id", "created_at"], unique=False)
    op.create_index(op.f("ix_messages_company_id_updated_at"), "messages", ["company_id", "updated_at"], unique=False)
    op.create_index(
        op.f("ix_messages_demand_id"),
        "messages",
        ["demand_id"],
        unique=False,
        postgresql_where=sa.text("demand_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_document_request_id"),
        "messages",
        ["document_request_id"],
        unique=True,
        postgresql_where=sa.text("document_request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_order_id"),
        "messages",
        ["order_id"],
        unique=False,
        postgresql_where=sa.text("order_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_report_id"),
        "messages",
        ["report_id"],
        unique=False,
        postgresql_where=sa.text("report_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_task_state_company_id"),
        "messages",
        ["task_state", "company_id"],
        unique=False,
        postgresql_where=sa.text("task_state IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_updated_at"),
        "messages",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("task_state = 'done'"),
    )
    op.create_table(
        "queued_bot_jobs",
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_queued_bot_jobs_company_id")),
        sa.ForeignKeyConstraint(["job_id"], ["bot_jobs.id"], name=op.f("fk_queued_bot_jobs_job_id")),
        sa.PrimaryKeyConstraint("position", name=op.f("pk_queued_bot_jobs")),
        sa.UniqueConstraint("job_id", name=op.f("uq_queued_bot_jobs_job_id")),
    )
    op.create_index(
        op.f("ix_queued_bot_jobs_company_id_position"), "queued_bot_jobs", ["company_id", "position"], unique=False
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum(
                "invoice", "act", "waybill", "contract", "bank", "other", name="doctype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=True),
        sa.Column("amount_kopecks", sa.BigInteger(), nullable=True),
        sa.Column(
            "review_state",
            sa.Enum("received", "accepted", "returned", name="reviewstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("return_reason", sa.Text(), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_attachments_company_id")),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"], ["attachments.id"], name=op.f("fk_attachments_duplicate_of_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_attachments_media_id")),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_attachments_message_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
        sa.UniqueConstraint("media_id", name=op.f("uq_attachments_media_id")),
    )
    op.create_index(
        op.f("ix_attachments_company_id"),
        "attachments",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("review_state = 'received'"),
    )
    op.create_index(
        op.f("ix_attachments_company_id_document_date_created_at"),
        "attachments",
        ["company_id", "document_date", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attachments_created_at"),
        "attachments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("review_state = 'received'"),
    )
    op.create_index(op.f("ix_attachments_duplicate_of_id"), "attachments", ["duplicate_of_id"], unique=False)
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "bot_job",
                "order",
                "demand",
                "report",
                "document_request",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_notifications_message_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"), "notifications", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "order_due_today",
                "unread_order",
                "unread_demand",
                "unread_request",
                name="reminderreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_reminders_message_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reminders_user_id")),
        sa.PrimaryKeyConstraint("message_id", "user_id", "reason", name=op.f("pk_reminders")),
    )
    op.create_table(
        "request_answers",
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_request_answers_attachment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["request_id"], ["document_requests.id"], name=op.f("fk_request_answers_request_id")),
        sa.PrimaryKeyConstraint("attachment_id", name=op.f("pk_request_answers")),
    )
    op.create_index(op.f("ix_request_answers_request_id"), "request_answers", ["request_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_request_answers_request_id"), table_name="request_answers")
    op.drop_table("request_answers")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_created_at"), table_name="notifications", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_duplicate_of_id"), table_name="attachments")
    op.drop_index(
        op.f("ix_attachments_created_at"),
        table_name="attachments",
        postgresql_where=sa.text("review_state = 'received'"),
    )
    op.drop_index(op.f("ix_attachments_company_id_document_date_created_at"), table_name="attachments")
    op.drop_index(
        op.f("ix_attachments_company_id"),
        table_name="attachments",
        postgresql_where=sa.text("review_state = 'received'"),
    )
    op.drop_table("attachments")
    op.drop_index(op.f("ix_queued_bot_jobs_company_id_position"), table_name="queued_bot_jobs")
    op.drop_table("queued_bot_jobs")
    op.drop_index(
        op.f("ix_messages_updated_at"), table_name="messages", postgresql_where=sa.text("task_state = 'done'")
    )
    op.drop_index(
        op.f("ix_messages_task_state_company_id"),
        table_name="messages",
        postgresql_where=sa.text("task_state IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_messages_report_id"), table_name="messages", postgresql_where=sa.text("report_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_messages_order_id"), table_name="messages", postgresql_where=sa.text("order_id IS NOT NULL"))
    op.drop_index(
        op.f("ix_messages_document_request_id"),
        table_name="messages",
        postgresql_where=sa.text("document_request_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_messages_demand_id"), table_name="messages", postgresql_where=sa.text("demand_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_messages_company_id_updated_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_company_id_created_at"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_bot_job_id"), table_name="messages", postgresql_where=sa.text("bot_job_id IS NOT NULL")
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_bank_payments_order_id"), table_name="bank_payments")
    op.drop_index(op.f("ix_bank_payments_company_id_payee_inn"), table_name="bank_payments")
    op.drop_index(op.f("ix_bank_payments_company_id_paid_on_id"), table_name="bank_payments")
    op.drop_table("bank_payments")
    op.drop_index(
        op.f("ix_payroll_entries_employee_id_accrual_month_payment_type"),
        table_name="payroll_entries",
        postgresql_where=sa.text("payment_type IN ('advance', 'salary')"),
    )
    op.drop_index(op.f("ix_payroll_entries_employee_id_accrual_month_paid_on_id"), table_name="payroll_entries")
    op.drop_table("payroll_entries")
    op.drop_index(op.f("ix_document_requests_demand_id"), table_name="document_requests")
    op.drop_index(op.f("ix_document_requests_company_id_state"), table_name="document_requests")
    op.drop_index(op.f("ix_document_requests_company_id_month_created_at"), table_name="document_requests")
    op.drop_table("document_requests")
    op.drop_index(op.f("ix_bot_jobs_company_id_type_number"), table_name="bot_jobs")
    op.drop_index(op.f("ix_bot_jobs_company_id_created_at_id"), table_name="bot_jobs")
    op.drop_index(op.f("ix_bot_jobs_absence_id"), table_name="bot_jobs")
    op.drop_table("bot_jobs")
    op.drop_index(op.f("ix_reports_company_id_filed_at_created_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_payment_orders_source_media_id"), table_name="payment_orders")
    op.drop_index(op.f("ix_payment_orders_company_id_state_changed_at_number"), table_name="payment_orders")
    op.drop_index(op.f("ix_payment_orders_company_id_payee_inn"), table_name="payment_orders")
    op.drop_index(
        op.f("ix_payment_orders_company_id_due_date"),
        table_name="payment_orders",
        postgresql_where=sa.text("state = 'awaiting'"),
    )
    op.drop_table("payment_orders")
    op.drop_index(op.f("ix_demands_company_id_received_at_created_at"), table_name="demands")
    op.drop_table("demands")
    op.drop_index(op.f("ix_absences_employee_id_start_date_id"), table_name="absences")
    op.drop_index(
        op.f("ix_absences_company_id_certificate_number"),
        table_name="absences",
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.drop_table("absences")
    op.drop_index(op.f("ix_team_notes_company_id_updated_at"), table_name="team_notes")
    op.drop_table("team_notes")
    op.drop_index(op.f("ix_synced_documents_company_id_system_document_date_id"), table_name="synced_documents")
    op.drop_table("synced_documents")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_table("read_markers")
    op.drop_table("notification_settings")
    op.drop_index(op.f("ix_memberships_company_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_media_visibility_has_content"), table_name="media")
    op.drop_index(op.f("ix_media_company_id_sha256"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_integrations_next_sync_at"), table_name="integrations")
    op.drop_table("integrations")
    op.drop_index(op.f("ix_employees_company_id_sort_name_id"), table_name="employees")
    op.drop_table("employees")
    op.drop_index(op.f("ix_bank_statements_company_id_created_at_id"), table_name="bank_statements")
    op.drop_table("bank_statements")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_push_token"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_activity_entries_company_id_created_at"), table_name="activity_entries")
    op.drop_index(op.f("ix_activity_entries_company_id_action_created_at"), table_name="activity_entries")
    op.drop_table("activity_entries")
    op.drop_index(
        op.f("ix_users_display_name_id"), table_name="users", postgresql_where=sa.text("staff_role IS NOT NULL")
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_identifier_created_at"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_address_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_companies_inn"), table_name="companies", postgresql_where=sa.text("state <> 'pending'"))
    op.drop_table("companies")
    op.drop_table("articles")
