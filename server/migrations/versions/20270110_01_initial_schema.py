"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "20270110_01"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "activity_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("last_event_id", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("emailed_sequence", sa.Integer(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("actor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("from_version", sa.Integer(), nullable=True),
        sa.Column(
            "delivery_mode",
            sa.Enum("immediate", "digest", "home_only", name="delivery_mode"),
            nullable=False,
        ),
        sa.Column("email_pending_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_actor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("rule_target_id", sa.Uuid(), nullable=True),
        sa.Column("alert_event_id", sa.BigInteger(), nullable=True),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("activity_item_pkey")),
        sa.UniqueConstraint(
            "ref_id", "type", "member_id", name=op.f("activity_item_ref_id_type_member_id_key")
        ),
    )
    op.create_index(
        "activity_item_email_index",
        "activity_item",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text(
            "read_sequence < last_sequence AND emailed_sequence < last_sequence AND activity_item.delivery_mode <> 'home_only'"
        ),
    )
    op.create_index(
        op.f("activity_item_member_id_at_id_index"),
        "activity_item",
        ["member_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("activity_item_snoozed_until_index"),
        "activity_item",
        ["snoozed_until"],
        unique=False,
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.create_index(
        "activity_item_unread_index",
        "activity_item",
        ["member_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("read_sequence < last_sequence"),
    )
    op.create_table(
        "company",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("root_folder_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["member.id"],
            name=op.f("company_owner_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
            use_alter=True,
        ),
        sa.ForeignKeyConstraint(
            ["root_folder_id"],
            ["folder.id"],
            name=op.f("company_root_folder_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
            use_alter=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("company_pkey")),
    )
    op.create_table(
        "document_posting",
        sa.Column("key", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("weight", sa.SmallInteger(), nullable=False),
        sa.Column("neighbors", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id",
            "term",
            "key",
            name=op.f("document_posting_pkey"),
            postgresql_include=["neighbors", "weight"],
        ),
    )
    op.create_index(op.f("document_posting_key_index"), "document_posting", ["key"], unique=False)
    op.create_table(
        "job",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("job_pkey")),
    )
    op.create_index(
        op.f("job_queue_run_at_index"),
        "job",
        ["queue", "run_at"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.create_table(
        "rate_limit",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_pkey")),
    )
    op.create_table(
        "search_page",
        sa.Column("search_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("document_keys", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("folder_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("search_id", "number", name=op.f("search_page_pkey")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_code_pkey")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("user_account_pkey")),
        sa.UniqueConstraint("email", name=op.f("user_account_email_key")),
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("superior_id", sa.Uuid(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("member_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["superior_id"], ["member.id"], name=op.f("member_superior_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("member_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("member_pkey")),
    )
    op.create_index(
        op.f("member_company_id_email_index"),
        "member",
        ["company_id", "email"],
        unique=True,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(op.f("member_company_id_index"), "member", ["company_id"], unique=False)
    op.create_index(op.f("member_email_index"), "member", ["email"], unique=False)
    op.create_index(op.f("member_superior_id_index"), "member", ["superior_id"], unique=False)
    op.create_index(op.f("member_user_id_index"), "member", ["user_id"], unique=False)
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("user_session_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("user_session_pkey")),
    )
    op.create_index(op.f("user_session_user_id_index"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "device",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("device_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("device_member_id_fkey")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_session.id"],
            name=op.f("device_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "member_id", name=op.f("device_pkey")),
    )
    op.create_index(op.f("device_member_id_index"), "device", ["member_id"], unique=False)
    op.create_table(
        "email_schedule",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("last_batch_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_digest_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("email_schedule_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("email_schedule_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("email_schedule_pkey")),
    )
    op.create_table(
        "folder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "sort_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(regexp_replace(lower(name), '(\\d+)', '000000000000\\1', 'g'), '0*(\\d{12})', '\\1', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("collect_mode", sa.Boolean(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by_id", sa.Uuid(), nullable=True),
        sa.Column("in_trash", sa.Boolean(), nullable=False),
        sa.Column("in_shared", sa.Boolean(), nullable=False),
        sa.Column("in_collect", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("folder_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["member.id"], name=op.f("folder_created_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["deleted_by_id"], ["member.id"], name=op.f("folder_deleted_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["folder.id"], name=op.f("folder_parent_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("folder_pkey")),
    )
    op.create_index(op.f("folder_company_id_index"), "folder", ["company_id"], unique=False)
    op.create_index(
        op.f("folder_deleted_at_index"),
        "folder",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("folder_parent_id_sort_key_id_index"),
        "folder",
        ["parent_id", "sort_key", "id"],
        unique=False,
    )
    op.create_index(
        op.f("folder_parent_id_updated_at_id_index"),
        "folder",
        ["parent_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "follow_rule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("triggers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("muted", sa.Boolean(), nullable=False),
        sa.Column(
            "delivery_mode",
            sa.Enum("immediate", "digest", "home_only", name="delivery_mode"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("follow_rule_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("follow_rule_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("follow_rule_pkey")),
        sa.UniqueConstraint(
            "member_id", "target_id", name=op.f("follow_rule_member_id_target_id_key")
        ),
    )
    op.create_index(
        op.f("follow_rule_member_id_created_at_id_index"),
        "follow_rule",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "follow_rule_mute_index",
        "follow_rule",
        ["target_id", "member_id"],
        unique=False,
        postgresql_where=sa.text("muted"),
    )
    op.create_index(
        "follow_rule_search_index",
        "follow_rule",
        ["member_id", "target_type"],
        unique=False,
        postgresql_include=["target_id", "enabled", "muted"],
    )
    op.create_index(op.f("follow_rule_target_id_index"), "follow_rule", ["target_id"], unique=False)
    op.create_table(
        "notification_settings",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email_enabled", sa.Boolean(), nullable=False),
        sa.Column("follow_own_documents", sa.Boolean(), nullable=False),
        sa.Column("digest_time", sa.Time(), nullable=False),
        sa.Column("quiet_hours_enabled", sa.Boolean(), nullable=False),
        sa.Column("quiet_hours_start", sa.Time(), nullable=False),
        sa.Column("quiet_hours_end", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("notification_settings_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("notification_settings_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("notification_settings_pkey")),
    )
    op.create_table(
        "saved_search",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("saved_search_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("saved_search_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("saved_search_pkey")),
    )
    op.create_index(
        op.f("saved_search_company_id_index"), "saved_search", ["company_id"], unique=False
    )
    op.create_index(
        op.f("saved_search_member_id_index"), "saved_search", ["member_id"], unique=False
    )
    op.create_table(
        "stored_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("processing_status", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("has_text", sa.Boolean(), nullable=False),
        sa.Column("is_text_truncated", sa.Boolean(), nullable=False),
        sa.Column("page_offsets", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("ocr_pages", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("preview_kind", sa.Text(), nullable=False),
        sa.Column("page_sizes", postgresql.ARRAY(sa.Float(), dimensions=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("stored_file_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["member.id"], name=op.f("stored_file_uploader_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("stored_file_pkey")),
    )
    op.create_table(
        "template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["member.id"], name=op.f("template_author_id_fkey")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("template_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("template_pkey")),
    )
    op.create_index(op.f("template_company_id_index"), "template", ["company_id"], unique=False)
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("search_key", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "sort_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(regexp_replace(lower(title), '(\\d+)', '000000000000\\1', 'g'), '0*(\\d{12})', '\\1', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("approval_status", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("document_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["member.id"], name=op.f("document_created_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["deleted_by_id"], ["member.id"], name=op.f("document_deleted_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["folder_id"], ["folder.id"], name=op.f("document_folder_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["member.id"], name=op.f("document_updated_by_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("document_pkey")),
        sa.UniqueConstraint("search_key", name=op.f("document_search_key_key")),
        sa.UniqueConstraint("slug", name=op.f("document_slug_key")),
    )
    op.create_index(
        op.f("document_company_id_updated_at_index"),
        "document",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("document_created_by_id_index"), "document", ["created_by_id"], unique=False
    )
    op.create_index(
        op.f("document_deleted_at_index"),
        "document",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("document_folder_id_sort_key_id_index"),
        "document",
        ["folder_id", "sort_key", "id"],
        unique=False,
    )
    op.create_index(
        op.f("document_folder_id_updated_at_id_index"),
        "document",
        ["folder_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "document_search_author_index",
        "document",
        ["created_by_id"],
        unique=False,
        postgresql_include=["search_key", "id"],
    )
    op.create_index(
        "document_search_scope_index",
        "document",
        ["folder_id"],
        unique=False,
        postgresql_include=[
            "search_key",
            "id",
            "created_by_id",
            "updated_at",
            "type",
            "approval_status",
        ],
    )
    op.create_table(
        "folder_ancestor",
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("ancestor_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("distance", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ancestor_id"],
            ["folder.id"],
            name=op.f("folder_ancestor_ancestor_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("folder_ancestor_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["folder_id"],
            ["folder.id"],
            name=op.f("folder_ancestor_folder_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("folder_id", "ancestor_id", name=op.f("folder_ancestor_pkey")),
    )
    op.create_index(
        op.f("folder_ancestor_ancestor_id_folder_id_index"),
        "folder_ancestor",
        ["ancestor_id", "folder_id"],
        unique=False,
    )
    op.create_table(
        "folder_passage",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("words", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["key"], ["folder.id"], name=op.f("folder_passage_key_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", "position", name=op.f("folder_passage_pkey")),
    )
    op.create_table(
        "folder_posting",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("weight", sa.SmallInteger(), nullable=False),
        sa.Column("neighbors", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["key"], ["folder.id"], name=op.f("folder_posting_key_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("company_id", "term", "key", name=op.f("folder_posting_pkey")),
    )
    op.create_index(op.f("folder_posting_key_index"), "folder_posting", ["key"], unique=False)
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("invited_by_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("invite_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["folder_id"], ["folder.id"], name=op.f("invite_folder_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invited_by_id"], ["member.id"], name=op.f("invite_invited_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("invite_member_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("invite_pkey")),
        sa.UniqueConstraint("member_id", name=op.f("invite_member_id_key")),
    )
    op.create_table(
        "run",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("completed_step_count", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("abandon_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("run_company_id_fkey")),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("run_member_id_fkey")),
        sa.ForeignKeyConstraint(
            ["template_id"], ["template.id"], name=op.f("run_template_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("run_pkey")),
    )
    op.create_index(
        op.f("run_member_id_done_at_index"), "run", ["member_id", "done_at"], unique=False
    )
    op.create_index(
        op.f("run_member_id_started_at_id_index"),
        "run",
        ["member_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("run_member_id_updated_at_index"),
        "run",
        ["member_id", "updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_table(
        "access_grant",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("view", "edit", "manage", name="role"), nullable=False),
        sa.Column("granted_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(folder_id, document_id) = 1", name=op.f("access_grant_one_target_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("access_grant_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("access_grant_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["folder_id"],
            ["folder.id"],
            name=op.f("access_grant_folder_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["granted_by_id"], ["member.id"], name=op.f("access_grant_granted_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("access_grant_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("access_grant_pkey")),
        sa.UniqueConstraint(
            "member_id", "document_id", name=op.f("access_grant_member_id_document_id_key")
        ),
        sa.UniqueConstraint(
            "member_id", "folder_id", name=op.f("access_grant_member_id_folder_id_key")
        ),
    )
    op.create_index(
        op.f("access_grant_company_id_index"), "access_grant", ["company_id"], unique=False
    )
    op.create_index(
        op.f("access_grant_document_id_index"), "access_grant", ["document_id"], unique=False
    )
    op.create_index(
        op.f("access_grant_folder_id_index"), "access_grant", ["folder_id"], unique=False
    )
    op.create_index(
        op.f("access_grant_granted_by_id_index"), "access_grant", ["granted_by_id"], unique=False
    )
    op.create_table(
        "approval_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("approval_request_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("approval_request_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["member.id"], name=op.f("approval_request_requester_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("approval_request_pkey")),
    )
    op.create_index(
        op.f("approval_request_document_id_index"),
        "approval_request",
        ["document_id"],
        unique=False,
    )
    op.create_index(
        "approval_request_one_pending_index",
        "approval_request",
        ["document_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "comment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentioned_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("decision", sa.Text(), nullable=True),
        sa.Column("anchor_text", sa.Text(), nullable=True),
        sa.Column("anchor_prefix", sa.Text(), nullable=False),
        sa.Column("anchor_suffix", sa.Text(), nullable=False),
        sa.Column("is_anchor_repeated", sa.Boolean(), nullable=False),
        sa.Column("suggested_text", sa.Text(), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("accepted_version_number", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "suggested_text IS NULL OR anchor_text IS NOT NULL", name=op.f("comment_quoted_check")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["member.id"], name=op.f("comment_author_id_fkey")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("comment_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("comment_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comment.id"], name=op.f("comment_parent_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["member.id"], name=op.f("comment_resolved_by_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("comment_pkey")),
    )
    op.create_index(
        op.f("comment_document_id_created_at_index"),
        "comment",
        ["document_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("comment_parent_id_index"), "comment", ["parent_id"], unique=False)
    op.create_table(
        "doc_link",
        sa.Column("from_document_id", sa.Uuid(), nullable=False),
        sa.Column("to_document_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("doc_link_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["member.id"], name=op.f("doc_link_created_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["from_document_id"],
            ["document.id"],
            name=op.f("doc_link_from_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_document_id"],
            ["document.id"],
            name=op.f("doc_link_to_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("from_document_id", "to_document_id", name=op.f("doc_link_pkey")),
    )
    op.create_index(
        op.f("doc_link_to_document_id_index"), "doc_link", ["to_document_id"], unique=False
    )
    op.create_table(
        "document_passage",
        sa.Column("key", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("page_number", sa.Integer(), nullable=True),
        sa.Column("is_scanned", sa.Boolean(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("words", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["key"],
            ["document.search_key"],
            name=op.f("document_passage_key_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", "position", name=op.f("document_passage_pkey")),
    )
    op.create_table(
        "external_share",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("recipient_label", sa.Text(), nullable=False),
        sa.Column("max_openers", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("watermark", sa.Text(), nullable=False),
        sa.Column("require_confirm", sa.Boolean(), nullable=False),
        sa.Column("allow_download", sa.Boolean(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opener_count", sa.Integer(), nullable=False),
        sa.Column("confirmed_version", sa.Integer(), nullable=True),
        sa.Column("refusal_count", sa.BigInteger(), nullable=False),
        sa.Column("logged_refusal_count", sa.Integer(), nullable=False),
        sa.Column("expiry_warned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "opener_count <= max_openers", name=op.f("external_share_opener_limit_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("external_share_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["member.id"], name=op.f("external_share_created_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("external_share_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("external_share_pkey")),
        sa.UniqueConstraint("token", name=op.f("external_share_token_key")),
    )
    op.create_index(
        op.f("external_share_company_id_index"), "external_share", ["company_id"], unique=False
    )
    op.create_index(
        op.f("external_share_created_by_id_index"),
        "external_share",
        ["created_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("external_share_document_id_index"), "external_share", ["document_id"], unique=False
    )
    op.create_index(
        op.f("external_share_expires_at_index"), "external_share", ["expires_at"], unique=False
    )
    op.create_table(
        "read_mark",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("last_viewed_version", sa.Integer(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("read_mark_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("read_mark_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("read_mark_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("document_id", "member_id", name=op.f("read_mark_pkey")),
    )
    op.create_index(
        op.f("read_mark_member_id_viewed_at_index"),
        "read_mark",
        ["member_id", "viewed_at"],
        unique=False,
    )
    op.create_table(
        "search_match",
        sa.Column("saved_search_id", sa.Uuid(), nullable=False),
        sa.Column("document_key", sa.Integer(), nullable=False),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_key"],
            ["document.search_key"],
            name=op.f("search_match_document_key_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["saved_search_id"],
            ["saved_search.id"],
            name=op.f("search_match_saved_search_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("saved_search_id", "document_key", name=op.f("search_match_pkey")),
    )
    op.create_index(
        op.f("search_match_document_key_index"), "search_match", ["document_key"], unique=False
    )
    op.create_index(
        op.f("search_match_saved_search_id_index"),
        "search_match",
        ["saved_search_id"],
        unique=False,
        postgresql_where=sa.text("is_new"),
    )
    op.create_table(
        "step_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("file_ref", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("step_log_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["file_ref"], ["stored_file.id"], name=op.f("step_log_file_ref_fkey")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["run.id"], name=op.f("step_log_run_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("step_log_pkey")),
        sa.UniqueConstraint("run_id", "order", name=op.f("step_log_run_id_order_key")),
    )
    op.create_index(op.f("step_log_file_ref_index"), "step_log", ["file_ref"], unique=False)
    op.create_table(
        "version",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("content_html", sa.Text(), nullable=True),
        sa.Column("content_text", sa.Text(), nullable=True),
        sa.Column("file_ref", sa.Uuid(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("added_word_count", sa.Integer(), nullable=False),
        sa.Column("removed_word_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["member.id"], name=op.f("version_author_id_fkey")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("version_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("version_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_ref"], ["stored_file.id"], name=op.f("version_file_ref_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("version_pkey")),
        sa.UniqueConstraint("document_id", "number", name=op.f("version_document_id_number_key")),
    )
    op.create_index(op.f("version_file_ref_index"), "version", ["file_ref"], unique=False)
    op.create_table(
        "approver",
        sa.Column("approval_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("decision", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["approval_id"],
            ["approval_request.id"],
            name=op.f("approver_approval_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comment.id"],
            name=op.f("approver_comment_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("approver_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("approver_member_id_fkey")),
        sa.PrimaryKeyConstraint("approval_id", "member_id", name=op.f("approver_pkey")),
    )
    op.create_index(op.f("approver_comment_id_index"), "approver", ["comment_id"], unique=False)
    op.create_index(op.f("approver_member_id_index"), "approver", ["member_id"], unique=False)
    op.create_table(
        "reminder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("share_id", sa.Uuid(), nullable=True),
        sa.Column("approval_id", sa.Uuid(), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("cancel_triggers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("recurrence", sa.Text(), nullable=True),
        sa.Column("series_start", sa.DateTime(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["approval_id"],
            ["approval_request.id"],
            name=op.f("reminder_approval_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("reminder_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("reminder_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("reminder_member_id_fkey")),
        sa.ForeignKeyConstraint(["run_id"], ["run.id"], name=op.f("reminder_run_id_fkey")),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["external_share.id"],
            name=op.f("reminder_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reminder_pkey")),
    )
    op.create_index(op.f("reminder_approval_id_index"), "reminder", ["approval_id"], unique=False)
    op.create_index(op.f("reminder_document_id_index"), "reminder", ["document_id"], unique=False)
    op.create_index(
        op.f("reminder_due_at_index"),
        "reminder",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_index(
        op.f("reminder_member_id_due_at_id_index"),
        "reminder",
        ["member_id", "due_at", "id"],
        unique=False,
    )
    op.create_index(op.f("reminder_run_id_index"), "reminder", ["run_id"], unique=False)
    op.create_index(op.f("reminder_share_id_index"), "reminder", ["share_id"], unique=False)
    op.create_table(
        "share_event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_label", sa.Text(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("version_number", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("share_event_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["external_share.id"],
            name=op.f("share_event_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("share_event_pkey")),
    )
    op.create_index(
        op.f("share_event_share_id_id_index"), "share_event", ["share_id", "id"], unique=False
    )
    op.create_table(
        "share_opener",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_label", sa.Text(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_version", sa.Integer(), nullable=False),
        sa.Column("visit_count", sa.Integer(), nullable=False),
        sa.Column("last_visit_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("viewed_version", sa.Integer(), nullable=False),
        sa.Column("furthest_page", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("read_version", sa.Integer(), nullable=True),
        sa.Column("confirmed_version", sa.Integer(), nullable=True),
        sa.Column("downloaded_version", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["company.id"], name=op.f("share_opener_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["external_share.id"],
            name=op.f("share_opener_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("share_opener_pkey")),
        sa.UniqueConstraint(
            "share_id", "device_id", name=op.f("share_opener_share_id_device_id_key")
        ),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("approval_id", sa.Uuid(), nullable=True),
        sa.Column("share_id", sa.Uuid(), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("saved_search_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_id", sa.Uuid(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["member.id"], name=op.f("event_actor_id_fkey")),
        sa.ForeignKeyConstraint(
            ["approval_id"],
            ["approval_request.id"],
            name=op.f("event_approval_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comment.id"], name=op.f("event_comment_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["company_id"], ["company.id"], name=op.f("event_company_id_fkey")),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("event_document_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["folder_id"], ["folder.id"], name=op.f("event_folder_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminder.id"],
            name=op.f("event_reminder_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["run_id"], ["run.id"], name=op.f("event_run_id_fkey")),
        sa.ForeignKeyConstraint(
            ["saved_search_id"],
            ["saved_search.id"],
            name=op.f("event_saved_search_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["external_share.id"],
            name=op.f("event_share_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("event_pkey")),
    )
    op.create_index(
        op.f("event_actor_id_id_index"),
        "event",
        ["actor_id", "id"],
        unique=False,
        postgresql_where=sa.text("run_id IS NOT NULL"),
    )
    op.create_index(
        op.f("event_approval_id_index"),
        "event",
        ["approval_id"],
        unique=False,
        postgresql_where=sa.text("approval_id IS NOT NULL"),
    )
    op.create_index(
        op.f("event_comment_id_index"),
        "event",
        ["comment_id"],
        unique=False,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(op.f("event_company_id_id_index"), "event", ["company_id", "id"], unique=False)
    op.create_index(
        op.f("event_document_id_id_index"), "event", ["document_id", "id"], unique=False
    )
    op.create_index(
        op.f("event_folder_id_index"),
        "event",
        ["folder_id"],
        unique=False,
        postgresql_where=sa.text("folder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("event_reminder_id_index"),
        "event",
        ["reminder_id"],
        unique=False,
        postgresql_where=sa.text("reminder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("event_saved_search_id_index"),
        "event",
        ["saved_search_id"],
        unique=False,
        postgresql_where=sa.text("saved_search_id IS NOT NULL"),
    )
    op.create_index(
        op.f("event_share_id_index"),
        "event",
        ["share_id"],
        unique=False,
        postgresql_where=sa.text("share_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("company_owner_id_fkey"),
        "company",
        "member",
        ["owner_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
        use_alter=True,
    )
    op.create_foreign_key(
        op.f("company_root_folder_id_fkey"),
        "company",
        "folder",
        ["root_folder_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
        use_alter=True,
    )
