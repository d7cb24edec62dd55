"""Every table that the connector reads, with the columns that identify a row.

A snapshot finds rows by a prefix of these columns, so their order follows the look-ups.
"""

CUSTOMER = ("ARDivisionNo", "CustomerNo")
SALESPERSON = ("SalespersonDivisionNo", "SalespersonNo")

TABLE_KEYS: dict[str, tuple[str, ...]] = {
    "AR_Customer": CUSTOMER,
    "AR_BillToSoldTo": ("SoldToDivisionNo", "SoldToCustomerNo"),
    "AR_CustomerContact": (*CUSTOMER, "ContactCode"),
    "AR_CustomerMemo": (*CUSTOMER, "MemoCode", "SeqNo"),
    "AR_CustomerSalespersonHistory": (*CUSTOMER, "FiscalYear", "FiscalPeriod", *SALESPERSON),
    "AR_PriceLevelByCustPriceCode": (*CUSTOMER, "ProductLine", "EffectiveDate"),
    "SO_ShipToAddress": (*CUSTOMER, "ShipToCode"),
    "CI_Item": ("ItemCode",),
    "CI_ExtendedDescription": ("ExtendedDescriptionKey",),
    "IM_AliasItem": ("ItemCode", "AliasItemNo", "Type", *CUSTOMER),
    "IM_ItemMemo": ("ItemCode", "MemoCode", "SeqNo"),
    "IM_ItemWarehouse": ("ItemCode", "WarehouseCode"),
    "IM_PriceCode": ("PriceCodeRecord", "PriceCode", "ItemCode", "CustomerPriceLevel", *CUSTOMER),
    "SO_SalesOrderHeader": ("SalesOrderNo",),
    "SO_SalesOrderDetail": ("SalesOrderNo", "LineKey"),
    "SO_SalesOrderHistoryHeader": ("SalesOrderNo",),
    "SO_InvoiceHeader": ("InvoiceNo",),
    "SO_InvoiceDetail": ("InvoiceNo", "LineKey"),
    "AR_OpenInvoice": ("InvoiceNo", *CUSTOMER, "InvoiceType"),
    "AR_InvoiceHistoryHeader": ("InvoiceNo", "HeaderSeqNo"),
    "AR_InvoiceHistoryDetail": ("InvoiceNo", "HeaderSeqNo", "DetailSeqNo"),
    "SO_PurchaseCtrlByCustByItem": (*CUSTOMER, "ItemCode"),
    "SO_PurchaseCtrlByCustByProdLn": (*CUSTOMER, "ProductLine"),
    "SO_PurchaseCtrlByStateByItem": ("State", "ItemCode"),
    "SO_PurchaseCtrlByStateByProdLn": ("State", "ProductLine"),
    "AR_Salesperson": SALESPERSON,
    "AR_TermsCode": ("TermsCode",),
    "IM_Warehouse": ("WarehouseCode",),
    "SY_SalesTaxSchedule": ("TaxSchedule",),
    "SY_SalesTaxScheduleDetail": ("TaxSchedule", "TaxCode"),
    "SY_SalesTaxCodeDetail": ("TaxCode", "TaxClass"),
    "GL_FiscalYearDetail": ("FiscalYear", "FiscalPeriod"),
    "AR_Options": (),
    "CI_Options": (),
    "SO_Options": (),
}
