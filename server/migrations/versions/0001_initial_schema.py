"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Tables inherit this. Ids, tokens and addresses must compare byte for byte.
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin")
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("encrypted_full_name", sa.LargeBinary(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("master_key_id", sa.String(length=40), nullable=False),
        sa.Column("wrapped_key", sa.LargeBinary(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "trial", "premium", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("trial_ends_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_reminder_notification_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_document_notification_enabled", sa.Boolean(), nullable=False),
        sa.Column("storage_used_bytes", sa.BigInteger(), nullable=False),
        sa.Column("document_count", sa.Integer(), nullable=False),
        sa.Column("document_revision", sa.BigInteger(), nullable=False),
        sa.Column("verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "sign_in_failed",
                "signed_out",
                "session_revoked",
                "password_changed",
                "account_updated",
                "plan_changed",
                "data_exported",
                "document_added",
                "document_collected",
                "document_viewed",
                "document_downloaded",
                "document_updated",
                "document_deleted",
                "procedure_started",
                "procedure_updated",
                "procedure_deleted",
                "bundle_built",
                "task_created",
                "task_updated",
                "task_deleted",
                "share_created",
                "share_viewed",
                "share_downloaded",
                "share_code_rejected",
                "share_revoked",
                "organization_connected",
                "organization_updated",
                "organization_disconnected",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(length=36), nullable=True),
        sa.Column("encrypted_target_name", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_user_id_id"), "audit_entries", ["user_id", "id"], unique=False
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("org_id", sa.String(length=64), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "connecting",
                "active",
                "needs_action",
                "error",
                "disconnected",
                "manual",
                name="connectionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "last_error",
            sa.Enum(
                "credentials_rejected",
                "consent_expired",
                "consent_not_given",
                "storage_full",
                "plan_limit",
                "provider_unavailable",
                name="connectionerrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("encrypted_credentials", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_consent_request", sa.LargeBinary(), nullable=True),
        sa.Column("consent_deadline_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("consent_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_sync_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("next_sync_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("retry_after_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("skipped_document_count", sa.Integer(), nullable=False),
        sa.Column("sync_deadline_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sync_lease_id", sa.String(length=36), nullable=True),
        sa.Column("encrypted_client_address", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint("user_id", "org_id", name=op.f("uq_connections_user_id_org_id")),
    )
    op.create_index(
        op.f("ix_connections_consent_deadline_at"),
        "connections",
        ["consent_deadline_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connections_next_sync_at"), "connections", ["next_sync_at"], unique=False
    )
    op.create_index(
        op.f("ix_connections_sync_deadline_at"), "connections", ["sync_deadline_at"], unique=False
    )
    op.create_table(
        "document_deletions",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("revision", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("document_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_document_deletions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "revision", name=op.f("pk_document_deletions")),
    )
    op.create_table(
        "document_digests",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_document_digests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_document_digests")),
    )
    op.create_table(
        "outgoing_messages",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="messagechannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("queued", "sent", "failed", name="deliverystate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_messages")),
    )
    op.create_index(
        op.f("ix_outgoing_messages_next_attempt_at"),
        "outgoing_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reference_hash", sa.String(length=64), nullable=False),
        sa.Column("encrypted_reference", sa.LargeBinary(), nullable=False),
        sa.Column("product_id", sa.String(length=100), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("is_renewing", sa.Boolean(), nullable=False),
        sa.Column("next_lookup_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "user_id",
            "store",
            "reference_hash",
            name=op.f("uq_subscriptions_user_id_store_reference_hash"),
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_lookup_at"), "subscriptions", ["next_lookup_at"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("current_token_id", sa.String(length=36), nullable=False),
        sa.Column("previous_token_id", sa.String(length=36), nullable=True),
        sa.Column("rotated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_rotated_at"), "user_sessions", ["rotated_at"], unique=False
    )
    op.create_table(
        "bank_monitors",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("connection_id", sa.String(length=36), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("encrypted_account", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_bank_monitors_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bank_monitors_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_monitors")),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("connection_id", sa.String(length=36), nullable=True),
        sa.Column("encrypted_title", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_folder", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_issuer", sa.LargeBinary(), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum(
                "payslip",
                "phone_bill",
                "certificate",
                "tax",
                "proof_of_address",
                "id_document",
                "bank_statement",
                "other",
                name="doctype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "subtype",
            sa.Enum(
                "id_card",
                "passport",
                "residence_permit",
                "driving_licence",
                "utility_bill",
                "rent_receipt",
                "home_insurance",
                "income_tax_notice",
                "property_tax_notice",
                "fiscal_stamp",
                "employment_contract",
                "employer_certificate",
                "student_certificate",
                "birth_certificate",
                name="subtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("issued_at", sa.Date(), nullable=True),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("reminded_expires_at", sa.Date(), nullable=True),
        sa.Column("period_month", sa.String(length=7), nullable=True),
        sa.Column("user_fields", sa.JSON(), nullable=False),
        sa.Column("detected_fields", sa.JSON(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "collected",
                "upload",
                "scan",
                "bundle",
                name="documentsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "mime",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                "image/heic",
                name="mediatype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("storage_path", sa.String(length=80), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("is_bundleable", sa.Boolean(), nullable=False),
        sa.Column("is_password_required", sa.Boolean(), nullable=False),
        sa.Column("has_unlocked_copy", sa.Boolean(), nullable=False),
        sa.Column("has_rendition", sa.Boolean(), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column(
            "processing_state",
            sa.Enum(
                "pending", "ready", "failed", name="processingstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("processing_queued_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_documents_connection_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("storage_path", name=op.f("uq_documents_storage_path")),
        sa.UniqueConstraint("user_id", "sha256", name=op.f("uq_documents_user_id_sha256")),
    )
    op.create_index(
        op.f("ix_documents_connection_id_issued_at_created_at"),
        "documents",
        ["connection_id", "issued_at", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_processing_queued_at"),
        "documents",
        ["processing_queued_at"],
        unique=False,
    )
    op.create_index(
        "ix_documents_usability",
        "documents",
        ["user_id", "is_bundleable", "processing_state", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_user_id_created_at"),
        "documents",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_user_id_doc_type_subtype_issued_at_created_at"),
        "documents",
        ["user_id", "doc_type", "subtype", "issued_at", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_user_id_revision"), "documents", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "info_entries",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("connection_id", sa.String(length=36), nullable=False),
        sa.Column("encrypted_label", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_value", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_info_entries_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_info_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_info_entries")),
    )
    op.create_table(
        "link_tokens",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("session_id", sa.String(length=36), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "verify_email",
                "reset_password",
                "event_ticket",
                name="tokenpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_link_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_link_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_link_tokens")),
    )
    op.create_index(op.f("ix_link_tokens_expires_at"), "link_tokens", ["expires_at"], unique=False)
    op.create_table(
        "shares",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("request_id", sa.String(length=36), nullable=True),
        sa.Column("link_id_hash", sa.String(length=64), nullable=False),
        sa.Column("encrypted_link_id", sa.LargeBinary(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("link", "contact", name="sharemode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", "link_only", name="sharechannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("encrypted_recipient", sa.LargeBinary(), nullable=True),
        sa.Column("message_id", sa.String(length=36), nullable=True),
        sa.Column("code_hash", sa.String(length=255), nullable=True),
        sa.Column("failed_code_count", sa.Integer(), nullable=False),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.Column("last_viewed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active", "expired", "revoked", name="sharestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "revocation_reason",
            sa.Enum(
                "owner",
                "wrong_codes",
                "documents_deleted",
                "account_deleted",
                name="revocationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["outgoing_messages.id"],
            name=op.f("fk_shares_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shares_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint("link_id_hash", name=op.f("uq_shares_link_id_hash")),
        sa.UniqueConstraint("user_id", "request_id", name=op.f("uq_shares_user_id_request_id")),
    )
    op.create_index(
        op.f("ix_shares_state_expires_at"), "shares", ["state", "expires_at"], unique=False
    )
    op.create_table(
        "collected_documents",
        sa.Column("connection_id", sa.String(length=36), nullable=False),
        sa.Column("provider_id_hash", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("document_id", sa.String(length=36), nullable=True),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("is_seen", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_collected_documents_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_collected_documents_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_collected_documents_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "connection_id", "provider_id_hash", name=op.f("pk_collected_documents")
        ),
    )
    op.create_index(
        op.f("ix_collected_documents_is_seen_user_id"),
        "collected_documents",
        ["is_seen", "user_id"],
        unique=False,
    )
    op.create_table(
        "procedures",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "template_code",
            sa.Enum(
                "id_card_renewal",
                "passport_renewal",
                "power_of_attorney",
                "rental_file",
                "loan_file",
                name="templatecode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_label", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_form", sa.LargeBinary(), nullable=True),
        sa.Column("picks", sa.JSON(), nullable=False),
        sa.Column("extra_doc_ids", sa.JSON(), nullable=False),
        sa.Column("skipped_codes", sa.JSON(), nullable=False),
        sa.Column("completed_steps", sa.JSON(), nullable=False),
        sa.Column("bundle_doc_id", sa.String(length=36), nullable=True),
        sa.Column("encrypted_bundle_manifest", sa.LargeBinary(), nullable=True),
        sa.Column("frozen_checklist", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["bundle_doc_id"],
            ["documents.id"],
            name=op.f("fk_procedures_bundle_doc_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_procedures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_procedures")),
    )
    op.create_table(
        "shared_documents",
        sa.Column("share_id", sa.String(length=36), nullable=False),
        sa.Column("document_id", sa.String(length=36), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_shared_documents_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["shares.id"],
            name=op.f("fk_shared_documents_share_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("share_id", "document_id", name=op.f("pk_shared_documents")),
    )
    op.create_table(
        "bundle_jobs",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("procedure_id", sa.String(length=36), nullable=False),
        sa.Column("encrypted_options", sa.LargeBinary(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "running",
                "succeeded",
                "failed",
                name="bundlejobstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "document_not_bundleable",
                "bundle_too_large",
                "quota_storage",
                "procedure_not_ready",
                "internal_error",
                name="bundleerrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failed_doc_id", sa.String(length=36), nullable=True),
        sa.Column("smallest_size_bytes", sa.Integer(), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["procedures.id"],
            name=op.f("fk_bundle_jobs_procedure_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bundle_jobs")),
        sa.UniqueConstraint("procedure_id", name=op.f("uq_bundle_jobs_procedure_id")),
    )
    op.create_index(
        op.f("ix_bundle_jobs_state_updated_at"),
        "bundle_jobs",
        ["state", "updated_at"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("connection_id", sa.String(length=36), nullable=True),
        sa.Column("procedure_id", sa.String(length=36), nullable=True),
        sa.Column("document_id", sa.String(length=36), nullable=True),
        sa.Column(
            "renewal_template_code",
            sa.Enum(
                "id_card_renewal",
                "passport_renewal",
                "power_of_attorney",
                "rental_file",
                "loan_file",
                name="templatecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("encrypted_title", sa.LargeBinary(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "task", "deadline", "appointment", name="taskkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remind_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("snoozed_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_tasks_connection_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_tasks_document_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["procedures.id"],
            name=op.f("fk_tasks_procedure_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tasks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
