"""Facts about Sage 100 that no public source confirms. docs/sage100.md lists them for a site."""

# Tables that a site may lack. A missing one switches its feature off.
OPTIONAL_TABLES = frozenset(
    {
        "IM_ItemMemo",
        "GL_FiscalYearDetail",
        "AR_PriceLevelByCustPriceCode",
        "SO_PurchaseCtrlByCustByItem",
        "SO_PurchaseCtrlByCustByProdLn",
        "SO_PurchaseCtrlByStateByItem",
        "SO_PurchaseCtrlByStateByProdLn",
        "SY_SalesTaxSchedule",
        "SY_SalesTaxScheduleDetail",
    }
)

# IM_AliasItem.Type
CUSTOMER_ALIAS_TYPE = "C"
VENDOR_ALIAS_TYPE = "V"

# SO_Options.SelectItemsBasedOn and SO_Options.ControlPurchasesBasedOn
ALLOW_LIST_CODE = "A"
CONTROL_BY_STATE_CODE = "S"

# The CI_Item column with the count of standard units in one sales unit. Prices, quantity breaks
# and stock are stored per standard unit.
SALES_UNIT_FACTOR_COLUMN = "SalesUMConvFctr"

# The GL_FiscalYearDetail column with a period's last day. A fiscal period is about one month.
PERIOD_END_COLUMN = "PeriodEndDate"

# MasFault codes with these prefixes, other than WS_AlreadyExists, describe the service or the
# logon. They do not reject the record, which stays queued.
SERVICE_FAULT_PREFIXES = ("WS_", "SY_")

# PreAuthorizeCreditCard's ApprovalIndicator for an approval.
CARD_APPROVAL_INDICATOR = "A"

# The item code of a comment line.
COMMENT_ITEM_CODE = "/C"

# The SOAP member that carries user-defined fields, with the names of its children.
USER_FIELDS_MEMBER = "OtherFields"
USER_FIELD_ELEMENT = "Field"
USER_FIELD_NAME_MEMBER = "MasFieldName"

# The SData resource that creates an invoice, and the children of its payload. A credit memo's
# quantities and freight are negative.
INVOICE_RESOURCE = "SO_InvoiceHeaderSPECIAL"
INVOICE_LINE_RESOURCE = "SO_InvoiceHeaderSPECIALSECOND"
INVOICE_PAYMENT_RESOURCE = "SO_InvoicePayment"
