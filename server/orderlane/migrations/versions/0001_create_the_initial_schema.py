"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("actor_user_name", sa.Text(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_table(
        "company_settings",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("check_credit", sa.Boolean(), nullable=False),
        sa.Column("warn_duplicate_items", sa.Boolean(), nullable=False),
        sa.Column("allow_print_email", sa.Boolean(), nullable=False),
        sa.Column("require_warehouse", sa.Boolean(), nullable=False),
        sa.Column("require_signature", sa.Boolean(), nullable=False),
        sa.Column("ship_days", sa.Integer(), nullable=False),
        sa.Column("default_tax_schedule", sa.Text(), nullable=False),
        sa.Column("default_terms_code", sa.Text(), nullable=False),
        sa.Column("default_price_level", sa.Text(), nullable=False),
        sa.Column("cash_payment_type", sa.Text(), nullable=False),
        sa.Column("check_payment_type", sa.Text(), nullable=False),
        sa.Column("card_payment_type", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_settings")),
    )
    op.create_index(
        op.f("ix_company_settings_revision_id"),
        "company_settings",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(op.f("ix_contacts_customer_id"), "contacts", ["customer_id"], unique=False)
    op.create_index(op.f("ix_contacts_revision_id"), "contacts", ["revision", "id"], unique=False)
    op.create_table(
        "customer_balances",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("credit_limit", sa.Numeric(), nullable=False),
        sa.Column("is_on_credit_hold", sa.Boolean(), nullable=False),
        sa.Column("balance", sa.Numeric(), nullable=False),
        sa.Column("past_due", sa.Numeric(), nullable=False),
        sa.Column("aging_current", sa.Numeric(), nullable=False),
        sa.Column("aging30", sa.Numeric(), nullable=False),
        sa.Column("aging60", sa.Numeric(), nullable=False),
        sa.Column("aging90", sa.Numeric(), nullable=False),
        sa.Column("aging_over", sa.Numeric(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_balances")),
    )
    op.create_index(
        op.f("ix_customer_balances_revision_id"),
        "customer_balances",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "customer_sales",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("sales_period", sa.Numeric(), nullable=False),
        sa.Column("sales_ytd", sa.Numeric(), nullable=False),
        sa.Column("sales_lytd", sa.Numeric(), nullable=False),
        sa.Column("months", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_sales")),
    )
    op.create_index(
        op.f("ix_customer_sales_revision_id"), "customer_sales", ["revision", "id"], unique=False
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("division", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address1", sa.Text(), nullable=False),
        sa.Column("address2", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("zip", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("tax_schedule", sa.Text(), nullable=False),
        sa.Column("terms_code", sa.Text(), nullable=False),
        sa.Column("price_level", sa.Text(), nullable=False),
        sa.Column("salesperson_code", sa.Text(), nullable=False),
        sa.Column("primary_ship_to_code", sa.Text(), nullable=False),
        sa.Column("discount_pct", sa.Numeric(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("national_account_id", sa.Text(), nullable=True),
        sa.Column("local_id", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_national_account_id"), "customers", ["national_account_id"], unique=False
    )
    op.create_index(op.f("ix_customers_revision_id"), "customers", ["revision", "id"], unique=False)
    op.create_index(
        op.f("ix_customers_salesperson_code"), "customers", ["salesperson_code"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("bill_to_customer_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("po", sa.Text(), nullable=False),
        sa.Column("ship_to_code", sa.Text(), nullable=False),
        sa.Column("warehouse", sa.Text(), nullable=False),
        sa.Column("salesperson_code", sa.Text(), nullable=False),
        sa.Column("order_number", sa.Text(), nullable=True),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("tax", sa.Numeric(), nullable=False),
        sa.Column("freight", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("balance", sa.Numeric(), nullable=False),
        sa.Column("local_id", sa.Text(), nullable=True),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_bill_to_customer_id"), "documents", ["bill_to_customer_id"], unique=False
    )
    op.create_index(op.f("ix_documents_customer_id"), "documents", ["customer_id"], unique=False)
    op.create_index(op.f("ix_documents_local_id"), "documents", ["local_id"], unique=False)
    op.create_index(op.f("ix_documents_number"), "documents", ["number"], unique=False)
    op.create_index(op.f("ix_documents_revision_id"), "documents", ["revision", "id"], unique=False)
    op.create_table(
        "erp_connection",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("company_code", sa.Text(), nullable=False),
        sa.Column("web_services_url", sa.Text(), nullable=False),
        sa.Column("sdata_url", sa.Text(), nullable=False),
        sa.Column("table_reader", sa.Text(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.Text(), nullable=False),
        sa.Column("encrypted_sql_url", sa.Text(), nullable=False),
        sa.Column("idempotency_key_field", sa.Text(), nullable=False),
        sa.Column("refresh_interval_seconds", sa.Integer(), nullable=False),
        sa.Column("full_scan_interval_minutes", sa.Integer(), nullable=False),
        sa.Column("history_months", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erp_connection")),
    )
    op.create_table(
        "erp_options",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("price_decimals", sa.Integer(), nullable=False),
        sa.Column("purchase_control_mode", sa.Text(), nullable=False),
        sa.Column("purchase_control_basis", sa.Text(), nullable=False),
        sa.Column("can_create_invoices", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erp_options")),
    )
    op.create_index(
        op.f("ix_erp_options_revision_id"), "erp_options", ["revision", "id"], unique=False
    )
    op.create_table(
        "extra_fields",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=True),
        sa.Column("item_code", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extra_fields")),
    )
    op.create_index(
        op.f("ix_extra_fields_revision_id"), "extra_fields", ["revision", "id"], unique=False
    )
    op.create_table(
        "failed_attempts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_name_hash", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_attempts")),
    )
    op.create_index(
        op.f("ix_failed_attempts_client_address"),
        "failed_attempts",
        ["client_address"],
        unique=False,
    )
    op.create_index(
        op.f("ix_failed_attempts_user_name_hash"),
        "failed_attempts",
        ["user_name_hash"],
        unique=False,
    )
    op.create_table(
        "hotlists",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("member_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotlists")),
    )
    op.create_index(op.f("ix_hotlists_owner_id"), "hotlists", ["owner_id"], unique=False)
    op.create_index(op.f("ix_hotlists_revision_id"), "hotlists", ["revision", "id"], unique=False)
    op.create_table(
        "item_aliases",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("alias", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_item_aliases")),
    )
    op.create_index(op.f("ix_item_aliases_item_code"), "item_aliases", ["item_code"], unique=False)
    op.create_index(
        op.f("ix_item_aliases_revision_id"), "item_aliases", ["revision", "id"], unique=False
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("extended_description", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("product_line", sa.Text(), nullable=False),
        sa.Column("price_code", sa.Text(), nullable=False),
        sa.Column("tax_class", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("price_base", sa.Numeric(), nullable=False),
        sa.Column("srp", sa.Numeric(), nullable=False),
        sa.Column("default_warehouse", sa.Text(), nullable=False),
        sa.Column("is_inactive", sa.Boolean(), nullable=False),
        sa.Column("is_drop_ship", sa.Boolean(), nullable=False),
        sa.Column("is_discountable", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_index(op.f("ix_items_revision_id"), "items", ["revision", "id"], unique=False)
    op.create_table(
        "memos",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=True),
        sa.Column("item_code", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("auto_display", sa.Text(), nullable=False),
        sa.Column("reminder_start_date", sa.Date(), nullable=True),
        sa.Column("reminder_end_date", sa.Date(), nullable=True),
        sa.Column("expiration_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memos")),
    )
    op.create_index(op.f("ix_memos_revision_id"), "memos", ["revision", "id"], unique=False)
    op.create_table(
        "mirror_status",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_full_scan_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("full_scan_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("price_scan_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_text", sa.Text(), nullable=True),
        sa.Column("warnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mirror_status")),
    )
    op.create_table(
        "number_reservations",
        sa.Column("local_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("local_id", name=op.f("pk_number_reservations")),
    )
    op.create_table(
        "payment_terms",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("days_before_due", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_terms")),
    )
    op.create_index(
        op.f("ix_payment_terms_revision_id"), "payment_terms", ["revision", "id"], unique=False
    )
    op.create_table(
        "price_level_overrides",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("product_line", sa.Text(), nullable=False),
        sa.Column("price_level", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_level_overrides")),
    )
    op.create_index(
        op.f("ix_price_level_overrides_customer_id"),
        "price_level_overrides",
        ["customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_level_overrides_revision_id"),
        "price_level_overrides",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "price_rules",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=True),
        sa.Column("price_level", sa.Text(), nullable=True),
        sa.Column("item_code", sa.Text(), nullable=True),
        sa.Column("product_line", sa.Text(), nullable=True),
        sa.Column("price_code", sa.Text(), nullable=True),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("break_qty", sa.Numeric(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_rules")),
    )
    op.create_index(
        op.f("ix_price_rules_revision_id"), "price_rules", ["revision", "id"], unique=False
    )
    op.create_table(
        "purchase_controls",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("item_code", sa.Text(), nullable=True),
        sa.Column("product_line", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_controls")),
    )
    op.create_index(
        op.f("ix_purchase_controls_customer_id"), "purchase_controls", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_purchase_controls_revision_id"),
        "purchase_controls",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "purchase_history",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("purchase_count", sa.Integer(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("last_qty", sa.Numeric(), nullable=False),
        sa.Column("last_unit_price", sa.Numeric(), nullable=False),
        sa.Column("usual_qty", sa.Numeric(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("last_suggestion_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_history")),
    )
    op.create_index(
        op.f("ix_purchase_history_customer_id"), "purchase_history", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_purchase_history_revision_id"),
        "purchase_history",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "salespeople",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_salespeople")),
    )
    op.create_index(
        op.f("ix_salespeople_revision_id"), "salespeople", ["revision", "id"], unique=False
    )
    op.create_table(
        "ship_tos",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address1", sa.Text(), nullable=False),
        sa.Column("address2", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("zip", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("warehouse", sa.Text(), nullable=False),
        sa.Column("tax_schedule", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ship_tos")),
    )
    op.create_index(op.f("ix_ship_tos_customer_id"), "ship_tos", ["customer_id"], unique=False)
    op.create_index(op.f("ix_ship_tos_revision_id"), "ship_tos", ["revision", "id"], unique=False)
    op.create_table(
        "sync_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("database_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_state")),
    )
    op.create_table(
        "tax_schedules",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tax_schedules")),
    )
    op.create_index(
        op.f("ix_tax_schedules_revision_id"), "tax_schedules", ["revision", "id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("permissions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("customer_scope", sa.Text(), nullable=False),
        sa.Column("allowed_customer_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("salesperson_code", sa.Text(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("user_name", name=op.f("uq_users_user_name")),
    )
    op.create_index(op.f("ix_users_revision_id"), "users", ["revision", "id"], unique=False)
    op.create_table(
        "warehouse_quantities",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("warehouse", sa.Text(), nullable=False),
        sa.Column("on_hand", sa.Numeric(), nullable=False),
        sa.Column("on_order", sa.Numeric(), nullable=False),
        sa.Column("committed", sa.Numeric(), nullable=False),
        sa.Column("back_ordered", sa.Numeric(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouse_quantities")),
    )
    op.create_index(
        op.f("ix_warehouse_quantities_item_code"),
        "warehouse_quantities",
        ["item_code"],
        unique=False,
    )
    op.create_index(
        op.f("ix_warehouse_quantities_revision_id"),
        "warehouse_quantities",
        ["revision", "id"],
        unique=False,
    )
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
    )
    op.create_index(
        op.f("ix_warehouses_revision_id"), "warehouses", ["revision", "id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "card_payments",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("transaction_local_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("last_four_digits", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("transaction_type", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("payment_type", sa.Text(), nullable=False),
        sa.Column("vault_token", sa.Text(), nullable=False),
        sa.Column("authorization_number", sa.Text(), nullable=False),
        sa.Column("gateway_transaction_id", sa.Text(), nullable=False),
        sa.Column("is_gateway_call_finished", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_card_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_payments")),
    )
    op.create_index(
        op.f("ix_card_payments_revision_id"), "card_payments", ["revision", "id"], unique=False
    )
    op.create_index(
        op.f("ix_card_payments_transaction_local_id"),
        "card_payments",
        ["transaction_local_id"],
        unique=False,
    )
    op.create_index(op.f("ix_card_payments_user_id"), "card_payments", ["user_id"], unique=False)
    op.create_table(
        "signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("transaction_local_id", sa.Uuid(), nullable=True),
        sa.Column("order_number", sa.Text(), nullable=True),
        sa.Column("signer", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_total", sa.Numeric(), nullable=False),
        sa.Column("image_sha256", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_signatures_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signatures")),
    )
    op.create_index(op.f("ix_signatures_signed_at"), "signatures", ["signed_at"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("erp_number", sa.Text(), nullable=True),
        sa.Column("booked_total", sa.Numeric(), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_text", sa.Text(), nullable=True),
        sa.Column("error_params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("approved_payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("approved_total", sa.Numeric(), nullable=True),
        sa.Column("is_credit_overridden", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_submissions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
    )
    op.create_index(
        op.f("ix_submissions_customer_id"), "submissions", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_revision_id"), "submissions", ["revision", "id"], unique=False
    )
    op.create_index(op.f("ix_submissions_state"), "submissions", ["state"], unique=False)
    op.create_index(op.f("ix_submissions_user_id"), "submissions", ["user_id"], unique=False)
    op.create_table(
        "confirmation_mails",
        sa.Column("submission_id", sa.Text(collation="C"), nullable=False),
        sa.Column("document_id", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "retry_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("error_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_confirmation_mails_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", name=op.f("pk_confirmation_mails")),
    )
    op.create_index(
        op.f("ix_confirmation_mails_state"), "confirmation_mails", ["state"], unique=False
    )
    op.execute(
        "INSERT INTO sync_state (id, database_id, revision) VALUES (1, gen_random_uuid(), 0)"
    )
