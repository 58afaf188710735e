"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "applied_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "user_id", "company_id", "operation_id", name=op.f("pk_applied_operations")
        ),
    )
    op.create_table(
        "epochs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_epochs")),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "attachment", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"),
        "outbox_mails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("logo_media_id", sa.Uuid(), nullable=True),
        sa.Column("default_language", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("follow_up_emails", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("crew_sees_all_visits", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.Column("record_change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_companies_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("join_code", name=op.f("uq_companies_join_code")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("active_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "mailed_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mailed_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_mailed_codes")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_user_id"),
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "session_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_session_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_session_tokens")),
    )
    op.create_index(op.f("ix_session_tokens_user_id"), "session_tokens", ["user_id"], unique=False)
    op.create_table(
        "customers",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "last_writes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "merged_into_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_customers_company_id_merged_into_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_customers_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_company_id_change_counter_id"),
        "customers",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_table(
        "forms",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_forms_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_forms")),
    )
    op.create_index(
        op.f("ix_forms_company_id_change_counter_id"),
        "forms",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invited_email", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("has_field_role", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("field_access_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_memberships_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "company_id", "user_id", name=op.f("uq_memberships_company_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_memberships_company_id_change_counter"),
        "memberships",
        ["company_id", "change_counter"],
        unique=False,
    )
    op.create_index(
        op.f("ix_memberships_invited_email_company_id"),
        "memberships",
        ["invited_email", "company_id"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "form_versions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "definition", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_by", sa.Uuid(), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "form_id"],
            ["forms.company_id", "forms.id"],
            name=op.f("fk_form_versions_company_id_form_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "published_by"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_form_versions_company_id_published_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_form_versions_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_form_versions")),
        sa.UniqueConstraint(
            "company_id",
            "form_id",
            "version",
            name=op.f("uq_form_versions_company_id_form_id_version"),
        ),
    )
    op.create_index(
        op.f("ix_form_versions_company_id_change_counter_id"),
        "form_versions",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_table(
        "jobs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_jobs_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_jobs_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_next_attempt_at"),
        "jobs",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "sites",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "last_writes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_sites_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "merged_into_id"],
            ["sites.company_id", "sites.id"],
            name=op.f("fk_sites_company_id_merged_into_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sites_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_sites")),
    )
    op.create_index(
        op.f("ix_sites_company_id_change_counter_id"),
        "sites",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("form_version_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("work_order", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_offset_seconds", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("gps_accuracy_m", sa.Double(), nullable=True),
        sa.Column("bad_result_count", sa.Integer(), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "received_media_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "last_writes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_visits_company_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "form_version_id"],
            ["form_versions.company_id", "form_versions.id"],
            name=op.f("fk_visits_company_id_form_version_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "site_id"],
            ["sites.company_id", "sites.id"],
            name=op.f("fk_visits_company_id_site_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_visits_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_visits_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_company_id_change_counter_id"),
        "visits",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_company_id_id"),
        "visits",
        ["company_id", "id"],
        unique=False,
        postgresql_where=sa.text("void_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_visits_company_id_submitted_at_id"),
        "visits",
        ["company_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "follow_ups",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("instance_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "former_assignee_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "received_media_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "last_writes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignee_id"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_follow_ups_company_id_assignee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_follow_ups_company_id_visit_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_follow_ups_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_follow_ups")),
    )
    op.create_index(
        op.f("ix_follow_ups_company_id_assignee_id"),
        "follow_ups",
        ["company_id", "assignee_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follow_ups_company_id_change_counter_id"),
        "follow_ups",
        ["company_id", "change_counter", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follow_ups_company_id_visit_id"),
        "follow_ups",
        ["company_id", "visit_id"],
        unique=False,
    )
    op.create_table(
        "report_deliveries",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("recipient_email", sa.Text(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("refusal_reason", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_counter", sa.BigInteger(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("mail_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "sent_by"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_report_deliveries_company_id_sent_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_report_deliveries_company_id_visit_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_report_deliveries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["mail_id"], ["outbox_mails.id"], name=op.f("fk_report_deliveries_mail_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_report_deliveries")),
    )
    op.create_index(
        op.f("ix_report_deliveries_company_id_visit_id"),
        "report_deliveries",
        ["company_id", "visit_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_deliveries_state"),
        "report_deliveries",
        ["state"],
        unique=False,
        postgresql_where=sa.text("state IN ('waitingForPhotos', 'sending')"),
    )
    op.create_table(
        "visit_revisions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("edited_by", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_offset_seconds", sa.BigInteger(), nullable=False),
        sa.Column("entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "edited_by"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_visit_revisions_company_id_edited_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_visit_revisions_company_id_visit_id"),
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "visit_id", "revision", name=op.f("pk_visit_revisions")
        ),
    )
    op.create_table(
        "follow_up_notes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("follow_up_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "follow_up_id"],
            ["follow_ups.company_id", "follow_ups.id"],
            name=op.f("fk_follow_up_notes_company_id_follow_up_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_follow_up_notes_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_follow_up_notes_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_follow_up_notes")),
    )
    op.create_index(
        op.f("ix_follow_up_notes_company_id_follow_up_id"),
        "follow_up_notes",
        ["company_id", "follow_up_id"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("follow_up_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_thumbnail_pending", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "follow_up_id"],
            ["follow_ups.company_id", "follow_ups.id"],
            name=op.f("fk_media_files_company_id_follow_up_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_media_files_company_id_visit_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_media_files_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_files_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_company_id_visit_id"),
        "media_files",
        ["company_id", "visit_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_media_files_received_at"),
        "media_files",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("is_thumbnail_pending"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_media_files_received_at"),
        table_name="media_files",
        postgresql_where=sa.text("is_thumbnail_pending"),
    )
    op.drop_index(op.f("ix_media_files_company_id_visit_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_follow_up_notes_company_id_follow_up_id"), table_name="follow_up_notes")
    op.drop_table("follow_up_notes")
    op.drop_table("visit_revisions")
    op.drop_index(
        op.f("ix_report_deliveries_state"),
        table_name="report_deliveries",
        postgresql_where=sa.text("state IN ('waitingForPhotos', 'sending')"),
    )
    op.drop_index(op.f("ix_report_deliveries_company_id_visit_id"), table_name="report_deliveries")
    op.drop_table("report_deliveries")
    op.drop_index(op.f("ix_follow_ups_company_id_visit_id"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_company_id_change_counter_id"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_company_id_assignee_id"), table_name="follow_ups")
    op.drop_table("follow_ups")
    op.drop_index(op.f("ix_visits_company_id_submitted_at_id"), table_name="visits")
    op.drop_index(
        op.f("ix_visits_company_id_id"),
        table_name="visits",
        postgresql_where=sa.text("void_reason IS NOT NULL"),
    )
    op.drop_index(op.f("ix_visits_company_id_change_counter_id"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_sites_company_id_change_counter_id"), table_name="sites")
    op.drop_table("sites")
    op.drop_index(
        op.f("ix_jobs_next_attempt_at"),
        table_name="jobs",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_table("jobs")
    op.drop_index(op.f("ix_form_versions_company_id_change_counter_id"), table_name="form_versions")
    op.drop_table("form_versions")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_index(
        op.f("ix_memberships_invited_email_company_id"),
        table_name="memberships",
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.drop_index(op.f("ix_memberships_company_id_change_counter"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_forms_company_id_change_counter_id"), table_name="forms")
    op.drop_table("forms")
    op.drop_index(op.f("ix_customers_company_id_change_counter_id"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_session_tokens_user_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index(
        op.f("ix_orders_user_id"),
        table_name="orders",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("orders")
    op.drop_table("mailed_codes")
    op.drop_table("entitlements")
    op.drop_table("companies")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_index(
        op.f("ix_outbox_mails_next_attempt_at"),
        table_name="outbox_mails",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_table("outbox_mails")
    op.drop_table("epochs")
    op.drop_table("applied_operations")
