"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "bill_products",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("provider_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("admin_fee", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_bill_products")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_fingerprint", sa.Text(), nullable=False),
        sa.Column("status_code", sa.BigInteger(), nullable=False),
        sa.Column("response_body", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("line_index", sa.SmallInteger(), nullable=False),
        sa.Column(
            "account_type",
            sa.Enum(
                "balance",
                "hold",
                "commission_debt",
                "restaurant",
                "merchant",
                "gateway",
                "biller",
                "revenue",
                "promotions",
                "compensation",
                "payouts",
                name="accounttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("reference", "line_index", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_type_owner_id_created_at"),
        "ledger_entries",
        ["account_type", "owner_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_created_at"), "ledger_entries", ["created_at"], unique=False)
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "promos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("valid_date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("discount_pct", sa.BigInteger(), nullable=False),
        sa.Column("max_discount", sa.BigInteger(), nullable=False),
        sa.Column("min_spend", sa.BigInteger(), nullable=False),
        sa.Column("services", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("per_user_limit", sa.BigInteger(), nullable=False),
        sa.Column("total_quota", sa.BigInteger(), nullable=True),
        sa.Column("redemption_count", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("discount_pct BETWEEN 1 AND 100", name=op.f("ck_promos_discount_pct_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promos")),
        sa.UniqueConstraint("code", "valid_date", name=op.f("uq_promos_code_valid_date")),
    )
    op.create_index(op.f("ix_promos_valid_date"), "promos", ["valid_date"], unique=False)
    op.create_table(
        "qr_merchants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("nmid", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_qr_merchants")),
        sa.UniqueConstraint("nmid", name=op.f("uq_qr_merchants_nmid")),
    )
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "cuisine",
            sa.Enum(
                "indonesian",
                "padang",
                "chicken",
                "noodles",
                "satay",
                "seafood",
                "chinese",
                "japanese",
                "korean",
                "western",
                "healthy",
                "snacks",
                "drinks",
                "other",
                name="cuisine",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.Column("is_accepting_orders", sa.Boolean(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("word_pair_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("dish_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
        sa.UniqueConstraint("code", name=op.f("uq_restaurants_code")),
    )
    op.create_index(op.f("ix_restaurants_cuisine"), "restaurants", ["cuisine"], unique=False)
    op.create_index(op.f("ix_restaurants_name"), "restaurants", ["name"], unique=False)
    op.create_index(
        "ix_restaurants_position",
        "restaurants",
        [sa.literal_column("point(radians(lng), asinh(tan(radians(lat))))")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        op.f("ix_restaurants_search_text"),
        "restaurants",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_restaurants_word_pair_keys"), "restaurants", ["word_pair_keys"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "sms_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_codes")),
    )
    op.create_index(op.f("ix_sms_codes_created_at"), "sms_codes", ["created_at"], unique=False)
    op.create_index(op.f("ix_sms_codes_phone_hash_created_at"), "sms_codes", ["phone_hash", "created_at"], unique=False)
    op.create_table(
        "titles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("synopsis", sa.Text(), nullable=False),
        sa.Column(
            "genre",
            sa.Enum(
                "action",
                "comedy",
                "drama",
                "family",
                "horror",
                "mystery",
                "romance",
                "science_fiction",
                "thriller",
                name="genre",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("release_year", sa.BigInteger(), nullable=True),
        sa.Column("poster_key", sa.Text(), nullable=True),
        sa.Column("is_featured", sa.Boolean(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_titles")),
        sa.UniqueConstraint("slug", name=op.f("uq_titles_slug")),
    )
    op.create_index(op.f("ix_titles_created_at_id"), "titles", ["created_at", "id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("id", "en", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("biometric_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_ride_code_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_driver", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_created_at"), "users", ["created_at"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("view_slug", sa.Text(), nullable=False),
        sa.Column("action_name", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"], name=op.f("fk_audit_entries_operator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_operator_id_created_at"), "audit_entries", ["operator_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_target_id_created_at"), "audit_entries", ["target_id", "created_at"], unique=False
    )
    op.create_table(
        "bill_inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("inquiry_reference", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_code", sa.Text(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("secondary_id", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("admin_fee", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bill_inquiries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_inquiries")),
    )
    op.create_index(op.f("ix_bill_inquiries_expires_at"), "bill_inquiries", ["expires_at"], unique=False)
    op.create_index(op.f("ix_bill_inquiries_user_id"), "bill_inquiries", ["user_id"], unique=False)
    op.create_table(
        "bill_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "mobile_credit",
                "electricity",
                "insurance",
                "water",
                "internet",
                "gas",
                "tv",
                "emoney",
                "game_voucher",
                name="billcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("product_code", sa.Text(), nullable=True),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("inquiry_id", sa.Uuid(), nullable=True),
        sa.Column("inquiry_reference", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "success", "refunded", name="billpaymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "unknown_number",
                "already_paid",
                "product_unavailable",
                "rejected",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_conflicting_result", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_code", sa.Text(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("secondary_id", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("admin_fee", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount > 0 AND admin_fee >= 0", name=op.f("ck_bill_payments_valid_price")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bill_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_payments")),
        sa.UniqueConstraint("inquiry_id", name=op.f("uq_bill_payments_inquiry_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_bill_payments_reference")),
    )
    op.create_index(
        "ix_bill_payments_conflicts",
        "bill_payments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("has_conflicting_result"),
    )
    op.create_index(op.f("ix_bill_payments_created_at"), "bill_payments", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_bill_payments_customer_number_category_created_at"),
        "bill_payments",
        ["customer_number", "category", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bill_payments_next_check_at"),
        "bill_payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_bill_payments_user_id_created_at_id"), "bill_payments", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "deletion_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("forfeit_amount", sa.BigInteger(), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmation_email", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_due_at"),
        "deletion_requests",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("erased_at IS NULL"),
    )
    op.create_index(
        op.f("ix_deletion_requests_erased_at"),
        "deletion_requests",
        ["erased_at"],
        unique=False,
        postgresql_where=sa.text("confirmation_email IS NOT NULL"),
    )
    op.create_table(
        "driver_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("vehicle", sa.Enum("motorcycle", "car", name="vehicle", native_enum=False, length=32), nullable=True),
        sa.Column("services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("rating_sum", sa.BigInteger(), nullable=False),
        sa.Column("rating_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_table(
        "emergency_contacts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_emergency_contacts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_emergency_contacts")),
    )
    op.create_table(
        "episodes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column("no", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("duration_s", sa.BigInteger(), nullable=False),
        sa.Column("video_key", sa.Text(), nullable=True),
        sa.Column("hls_url", sa.Text(), nullable=True),
        sa.CheckConstraint("(video_key IS NULL) <> (hls_url IS NULL)", name=op.f("ck_episodes_one_source")),
        sa.ForeignKeyConstraint(["title_id"], ["titles.id"], name=op.f("fk_episodes_title_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_episodes")),
        sa.UniqueConstraint("title_id", "no", name=op.f("uq_episodes_title_id_no")),
    )
    op.create_table(
        "ledger_user_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("held_amount", sa.BigInteger(), nullable=False),
        sa.Column("commission_debt", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "balance >= 0 AND held_amount >= 0 AND commission_debt >= 0",
            name=op.f("ck_ledger_user_accounts_non_negative"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_user_accounts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_ledger_user_accounts")),
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.CheckConstraint("price > 0", name=op.f("ck_menu_items_positive_price")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_items_restaurant_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
        sa.UniqueConstraint("restaurant_id", "code", name=op.f("uq_menu_items_restaurant_id_code")),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"], name=op.f("fk_operator_sessions_operator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
    )
    op.create_index(op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("ride", "food", "courier", name="orderkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "vehicle", sa.Enum("motorcycle", "car", name="vehicle", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "searching",
                "accepted",
                "arrived_pickup",
                "picked_up",
                "delivered",
                "completed",
                "cancelled",
                "no_driver",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pickup", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dropoff", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pickup_note", sa.Text(), nullable=True),
        sa.Column("dropoff_note", sa.Text(), nullable=True),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("distance_meters", sa.BigInteger(), nullable=False),
        sa.Column("duration_seconds", sa.BigInteger(), nullable=False),
        sa.Column("has_toll", sa.Boolean(), nullable=False),
        sa.Column("is_dropoff_changed", sa.Boolean(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("wallet", "cash", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("hold_id", sa.Uuid(), nullable=True),
        sa.Column("fare_estimate", sa.BigInteger(), nullable=False),
        sa.Column("fare", sa.BigInteger(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("promo_code", sa.Text(), nullable=True),
        sa.Column("commission_pct", sa.BigInteger(), nullable=False),
        sa.Column("courier", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=True),
        sa.Column(
            "restaurant_status",
            sa.Enum("pending", "confirmed", "ready", "rejected", name="restaurantstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("driver_plate", sa.Text(), nullable=True),
        sa.Column("driver_vehicle_model", sa.Text(), nullable=True),
        sa.Column("driver_rating", sa.Double(), nullable=True),
        sa.Column("is_arrival_overridden", sa.Boolean(), nullable=False),
        sa.Column("handover_code", sa.Text(), nullable=True),
        sa.Column("handover_attempts_left", sa.BigInteger(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("search_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("review_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reimbursement", sa.BigInteger(), nullable=False),
        sa.Column(
            "cancel_cause",
            sa.Enum(
                "customer",
                "no_show",
                "restaurant_rejected",
                "restaurant_timeout",
                "operator",
                name="cancelcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("rating", sa.BigInteger(), nullable=True),
        sa.Column("tip", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "discount >= 0 AND discount <= subtotal + fare", name=op.f("ck_orders_discount_within_total")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_orders_driver_id")),
        sa.ForeignKeyConstraint(["restaurant_id"], ["restaurants.id"], name=op.f("fk_orders_restaurant_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_orders_quote_id")),
    )
    op.create_index(
        "ix_orders_active",
        "orders",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text(
            "orders.status IN ('searching', 'accepted', 'arrived_pickup', 'picked_up', 'delivered')"
        ),
    )
    op.create_index(op.f("ix_orders_created_at_id"), "orders", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_driver_id_created_at_id"), "orders", ["driver_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_orders_locked_handover",
        "orders",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text(
            "orders.status IN ('accepted', 'arrived_pickup', 'picked_up', 'delivered') AND orders.review_requested_at IS NULL AND orders.handover_code IS NOT NULL AND orders.handover_attempts_left = 0"
        ),
    )
    op.create_index(
        op.f("ix_orders_next_check_at"),
        "orders",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_restaurant_id_created_at_id"),
        "orders",
        ["restaurant_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("restaurant_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_under_review",
        "orders",
        ["review_requested_at"],
        unique=False,
        postgresql_where=sa.text(
            "orders.status IN ('accepted', 'arrived_pickup', 'picked_up', 'delivered') AND orders.review_requested_at IS NOT NULL"
        ),
    )
    op.create_index(op.f("ix_orders_user_id_created_at_id"), "orders", ["user_id", "created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_user_id_kind_created_at_id"), "orders", ["user_id", "kind", "created_at", "id"], unique=False
    )
    op.create_index(
        "uq_orders_active_job",
        "orders",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text(
            "orders.status IN ('accepted', 'arrived_pickup', 'picked_up', 'delivered') AND orders.review_requested_at IS NULL"
        ),
    )
    op.create_index(
        "uq_orders_share_token",
        "orders",
        ["share_token"],
        unique=True,
        postgresql_where=sa.text("share_token IS NOT NULL"),
    )
    op.create_table(
        "partner_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("key_hint", sa.Text(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_partner_keys_restaurant_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_partner_keys_key_hash")),
    )
    op.create_index(op.f("ix_partner_keys_restaurant_id"), "partner_keys", ["restaurant_id"], unique=False)
    op.create_table(
        "pending_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("orders", "offers", "chat", "wallet", name="notificationchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("texts_by_language", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pending_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_notifications")),
    )
    op.create_index(
        op.f("ix_pending_notifications_next_attempt_at"), "pending_notifications", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_pending_notifications_user_id"), "pending_notifications", ["user_id"], unique=False)
    op.create_table(
        "pending_sms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pending_sms_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_sms")),
    )
    op.create_index(op.f("ix_pending_sms_next_attempt_at"), "pending_sms", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_pending_sms_user_id"), "pending_sms", ["user_id"], unique=False)
    op.create_table(
        "promo_redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promo_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["promo_id"], ["promos.id"], name=op.f("fk_promo_redemptions_promo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promo_redemptions")),
        sa.UniqueConstraint("order_id", name=op.f("uq_promo_redemptions_order_id")),
    )
    op.create_index(
        op.f("ix_promo_redemptions_promo_id_phone_hash"), "promo_redemptions", ["promo_id", "phone_hash"], unique=False
    )
    op.create_table(
        "qr_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("tip", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("bill_number", sa.Text(), nullable=True),
        sa.Column("dynamic_code_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["merchant_id"], ["qr_merchants.id"], name=op.f("fk_qr_payments_merchant_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_qr_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_qr_payments")),
        sa.UniqueConstraint("dynamic_code_hash", name=op.f("uq_qr_payments_dynamic_code_hash")),
    )
    op.create_index(
        op.f("ix_qr_payments_merchant_id_created_at"), "qr_payments", ["merchant_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_qr_payments_user_id"), "qr_payments", ["user_id"], unique=False)
    op.create_table(
        "saved_bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("provider_code", sa.Text(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("secondary_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_bills_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_bills")),
        sa.UniqueConstraint(
            "user_id",
            "provider_code",
            "customer_number",
            name=op.f("uq_saved_bills_user_id_provider_code_customer_number"),
        ),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "ride",
                "food",
                "courier",
                "bill",
                "qr_payment",
                "transfer",
                "topup",
                "withdrawal",
                "commission_debt",
                "balance_forfeit",
                "final_payout",
                name="transactionsource",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "wrong_charge",
                "driver_conduct",
                "customer_conduct",
                "lost_item",
                "wrong_items",
                "damaged",
                "not_received",
                "money_not_received",
                "unrecognized",
                "wallet_frozen",
                "app_problem",
                "other",
                name="ticketreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("open", "answered", "closed", name="ticketstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("has_unread_reply", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
        sa.UniqueConstraint("user_id", "subject_id", name=op.f("uq_support_tickets_user_id_subject_id")),
    )
    op.create_index(
        op.f("ix_support_tickets_status_updated_at"), "support_tickets", ["status", "updated_at"], unique=False
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_created_at_id"),
        "support_tickets",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "topups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("virtual_account", "retail_outlet", name="topupmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum(
                "bca",
                "mandiri",
                "bri",
                "bni",
                "alfamart",
                "indomaret",
                name="topupchannel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "success", "failed", name="transactionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_code", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_topups_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_topups")),
    )
    op.create_index(
        op.f("ix_topups_next_check_at"),
        "topups",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_topups_user_id"), "topups", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "wallet_security",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("failed_pin_count", sa.BigInteger(), nullable=False),
        sa.Column("frozen_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_frozen_by_operator", sa.Boolean(), nullable=False),
        sa.Column("payouts_blocked_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_security_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallet_security")),
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "transfer_in",
                "transfer_out",
                "payment",
                "refund",
                "earning",
                "tip",
                "commission",
                "withdrawal",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "success", "failed", name="transactionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("is_credit", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "ride",
                "food",
                "courier",
                "bill",
                "qr_payment",
                "transfer",
                "topup",
                "withdrawal",
                "commission_debt",
                "balance_forfeit",
                "final_payout",
                name="transactionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("counterparty_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_wallet_transactions_positive_amount")),
        sa.ForeignKeyConstraint(["counterparty_id"], ["users.id"], name=op.f("fk_wallet_transactions_counterparty_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
    )
    op.create_index(op.f("ix_wallet_transactions_created_at"), "wallet_transactions", ["created_at"], unique=False)
    op.create_index(op.f("ix_wallet_transactions_ref_id"), "wallet_transactions", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"),
        "wallet_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_type_created_at_id"),
        "wallet_transactions",
        ["user_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "biometric_credentials",
        sa.Column("credential_hash", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_biometric_credentials_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_biometric_credentials_user_id")),
        sa.PrimaryKeyConstraint("credential_hash", name=op.f("pk_biometric_credentials")),
    )
    op.create_index(op.f("ix_biometric_credentials_session_id"), "biometric_credentials", ["session_id"], unique=False)
    op.create_index(op.f("ix_biometric_credentials_user_id"), "biometric_credentials", ["user_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_chat_messages_order_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_chat_messages_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "sender_id", "order_id", "client_id", name=op.f("uq_chat_messages_sender_id_order_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_order_id_created_at_id"), "chat_messages", ["order_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_chat_messages_recipient_id"), "chat_messages", ["recipient_id"], unique=False)
    op.create_table(
        "driver_last_positions",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=False),
        sa.Column("last_lng", sa.Double(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_driver_last_positions_driver_id")
        ),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_last_positions")),
    )
    op.create_table(
        "driver_vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle", sa.Enum("motorcycle", "car", name="vehicle", native_enum=False, length=32), nullable=False
        ),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("licence_photo_key", sa.Text(), nullable=False),
        sa.Column(
            "approval",
            sa.Enum("pending", "approved", "rejected", name="approval", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_driver_vehicles_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_vehicles")),
        sa.UniqueConstraint("driver_id", "vehicle", name=op.f("uq_driver_vehicles_driver_id_vehicle")),
    )
    op.create_index(
        op.f("ix_driver_vehicles_approval_created_at_id"),
        "driver_vehicles",
        ["approval", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "job_earnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("earning", sa.BigInteger(), nullable=False),
        sa.Column("cash_kept", sa.BigInteger(), nullable=False),
        sa.Column("tip", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_job_earnings_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_job_earnings_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_earnings")),
        sa.UniqueConstraint("order_id", name=op.f("uq_job_earnings_order_id")),
    )
    op.create_index(
        op.f("ix_job_earnings_driver_id_created_at_id"), "job_earnings", ["driver_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("is_discounted", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "accepted", "declined", "expired", "withdrawn", name="offerstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pickup_distance_meters", sa.BigInteger(), nullable=False),
        sa.Column("pickup_duration_seconds", sa.BigInteger(), nullable=False),
        sa.Column("pickup_polyline", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_offers_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_offers_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("order_id", "driver_id", name=op.f("uq_offers_order_id_driver_id")),
    )
    op.create_index(
        op.f("ix_offers_driver_id_customer_id_created_at"),
        "offers",
        ["driver_id", "customer_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_offers_open_driver",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("offers.status = 'open'"),
    )
    op.create_index(
        "uq_offers_open_order", "offers", ["order_id"], unique=True, postgresql_where=sa.text("offers.status = 'open'")
    )
    op.create_table(
        "order_incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "driver_cancellation",
                "location_timeout",
                "arrival_override",
                "delivery_override",
                "handover_code_locked",
                "handover_code_waived",
                "no_show",
                "job_timeout",
                "recipient_absent",
                "customer_did_not_pay",
                "breakdown",
                "other",
                name="incidenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_order_incidents_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_incidents_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_incidents")),
    )
    op.create_index(op.f("ix_order_incidents_driver_id"), "order_incidents", ["driver_id"], unique=False)
    op.create_index(op.f("ix_order_incidents_order_id"), "order_incidents", ["order_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform", sa.Enum("android", "ios", name="pushplatform", native_enum=False, length=32), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_push_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_session_id"), "push_tokens", ["session_id"], unique=False)
    op.create_table(
        "safety_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("driver_plate", sa.Text(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_safety_alerts_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_safety_alerts_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_safety_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_alerts")),
    )
    op.create_index(op.f("ix_safety_alerts_driver_id"), "safety_alerts", ["driver_id"], unique=False)
    op.create_index(
        "ix_safety_alerts_open",
        "safety_alerts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_safety_alerts_order_id"), "safety_alerts", ["order_id"], unique=False)
    op.create_index(op.f("ix_safety_alerts_user_id"), "safety_alerts", ["user_id"], unique=False)
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("is_from_operator", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("refund_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["support_tickets.id"], name=op.f("fk_support_messages_ticket_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
    )
    op.create_index(
        op.f("ix_support_messages_ticket_id_sequence_number"),
        "support_messages",
        ["ticket_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "watch_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column("episode_no", sa.BigInteger(), nullable=False),
        sa.Column("position_s", sa.BigInteger(), nullable=False),
        sa.Column("watched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["title_id", "episode_no"],
            ["episodes.title_id", "episodes.no"],
            name=op.f("fk_watch_progress_title_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_watch_progress_user_id")),
        sa.PrimaryKeyConstraint("user_id", "title_id", "episode_no", name=op.f("pk_watch_progress")),
    )
    op.create_index(
        op.f("ix_watch_progress_title_id_episode_no"), "watch_progress", ["title_id", "episode_no"], unique=False
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("hold_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "bank",
            sa.Enum(
                "bca",
                "mandiri",
                "bri",
                "bni",
                "bsi",
                "cimb",
                "permata",
                "btn",
                name="bank",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "success", "failed", name="transactionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("has_conflicting_result", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["hold_id"], ["wallet_transactions.id"], name=op.f("fk_withdrawals_hold_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
        sa.UniqueConstraint("hold_id", name=op.f("uq_withdrawals_hold_id")),
    )
    op.create_index(
        "ix_withdrawals_conflicts",
        "withdrawals",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("has_conflicting_result"),
    )
    op.create_index(op.f("ix_withdrawals_created_at"), "withdrawals", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_withdrawals_next_check_at"),
        "withdrawals",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_withdrawals_user_id_created_at"), "withdrawals", ["user_id", "created_at"], unique=False)
