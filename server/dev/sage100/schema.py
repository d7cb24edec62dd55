"""Sage 100's tables, as "key columns; other columns", and its length limits."""

MEMO = (
    "MemoCode SeqNo; MemoDesc MemoText ExpirationDate ReminderStartDate ReminderEndDate "
    "AutoDisplaySetting DateUpdated"
)
DOCUMENT_HEADER = (
    "OrderDate ShipExpireDate ARDivisionNo CustomerNo BillToDivisionNo BillToCustomerNo "
    "ShipToCode CustomerPONo Comment WarehouseCode SalespersonDivisionNo SalespersonNo TermsCode "
    "TaxSchedule DiscountRate DiscountAmt TaxableAmt NonTaxableAmt SalesTaxAmt FreightAmt "
    "DepositAmt PaymentType CheckNoForDeposit OtherPaymentTypeRefNo UDF_ORDERLANE_KEY DateUpdated"
)
DOCUMENT_LINE = (
    "LineKey; ItemCode ItemType ItemCodeDesc CommentText Discount DropShip WarehouseCode "
    "UnitOfMeasure PriceOverridden QuantityOrdered QuantityShipped QuantityBackordered UnitPrice "
    "ExtensionAmt"
)
CARD_PAYMENT = (
    "PaymentSeqNo; PaymentType CreditCardGUID CreditCardAuthorizationNo CreditCardTransactionID "
    "TransactionAmt"
)

SAGE_TABLES = {
    "AR_Customer": (
        "ARDivisionNo CustomerNo; CustomerName AddressLine1 AddressLine2 AddressLine3 City State "
        "ZipCode CountryCode TelephoneNo EmailAddress TaxSchedule TermsCode PriceLevel "
        "SalespersonDivisionNo SalespersonNo CustomerStatus CreditHold CreditLimit "
        "PrimaryShipToCode CustomerDiscountRate Comment DateUpdated"
    ),
    "AR_CustomerContact": (
        "ARDivisionNo CustomerNo ContactCode; ContactName ContactTitle TelephoneNo1 EmailAddress "
        "ContactNotes DateUpdated"
    ),
    "SO_ShipToAddress": (
        "ARDivisionNo CustomerNo ShipToCode; ShipToName ShipToAddress1 ShipToAddress2 "
        "ShipToAddress3 ShipToCity ShipToState ShipToZipCode ShipToCountryCode TelephoneNo "
        "WarehouseCode TaxSchedule DateUpdated"
    ),
    "AR_CustomerMemo": f"ARDivisionNo CustomerNo {MEMO}",
    "AR_CustomerSalespersonHistory": (
        "SalespersonDivisionNo SalespersonNo ARDivisionNo CustomerNo FiscalYear FiscalPeriod; "
        "DollarsSold"
    ),
    "AR_BillToSoldTo": "SoldToDivisionNo SoldToCustomerNo; BillToDivisionNo BillToCustomerNo",
    "CI_Item": (
        "ItemCode; ItemType ItemCodeDesc ExtendedDescriptionKey ProductLine ProductType PriceCode "
        "TaxClass StandardUnitPrice StandardUnitCost SuggestedRetailPrice StandardUnitOfMeasure "
        "SalesUnitOfMeasure SalesUMConvFctr DefaultWarehouseCode InactiveItem DropShip "
        "AllowTradeDiscount SaleMethod SaleStartingDate SaleEndingDate SalesPromotionPrice "
        "SalesPromotionDiscountPercent DateUpdated"
    ),
    "CI_ExtendedDescription": "ExtendedDescriptionKey; ExtendedDescriptionText",
    "IM_AliasItem": "ItemCode AliasItemNo Type ARDivisionNo CustomerNo; DateUpdated",
    "IM_ItemMemo": f"ItemCode {MEMO}",
    "IM_Warehouse": "WarehouseCode; WarehouseDesc",
    "IM_ItemWarehouse": (
        "ItemCode WarehouseCode; QuantityOnHand QuantityOnSalesOrder QuantityOnPurchaseOrder "
        "QuantityOnBackOrder DateUpdated"
    ),
    "IM_PriceCode": (
        "PriceCodeRecord PriceCode ItemCode CustomerPriceLevel ARDivisionNo CustomerNo; "
        "PricingMethod BreakQuantity1 BreakQuantity2 BreakQuantity3 BreakQuantity4 BreakQuantity5 "
        "DiscountMarkup1 DiscountMarkup2 DiscountMarkup3 DiscountMarkup4 DiscountMarkup5 "
        "DateUpdated"
    ),
    "AR_PriceLevelByCustPriceCode": (
        "ARDivisionNo CustomerNo ProductLine; EffectiveDate EndDate PriceLevel"
    ),
    "SO_PurchaseCtrlByCustByItem": "ARDivisionNo CustomerNo ItemCode;",
    "SO_PurchaseCtrlByCustByProdLn": "ARDivisionNo CustomerNo ProductLine;",
    "SO_PurchaseCtrlByStateByItem": "State ItemCode;",
    "SO_PurchaseCtrlByStateByProdLn": "State ProductLine;",
    "SO_SalesOrderHeader": f"SalesOrderNo; OrderType OrderStatus {DOCUMENT_HEADER}",
    "SO_SalesOrderDetail": f"SalesOrderNo {DOCUMENT_LINE}",
    "SO_SalesOrderPayment": f"SalesOrderNo {CARD_PAYMENT}",
    "SO_InvoiceHeader": f"InvoiceNo; InvoiceDate InvoiceType SalesOrderNo {DOCUMENT_HEADER}",
    "SO_InvoiceDetail": f"InvoiceNo {DOCUMENT_LINE}",
    "SO_InvoicePayment": f"InvoiceNo {CARD_PAYMENT}",
    "AR_OpenInvoice": (
        "ARDivisionNo CustomerNo InvoiceNo InvoiceType; InvoiceDate InvoiceDueDate "
        "InvoiceHistoryHeaderSeqNo CustomerPONo TaxableAmt NonTaxableAmt FreightAmt SalesTaxAmt "
        "DiscountAmt Balance SoldToDivisionNo SoldToCustomerNo DateUpdated"
    ),
    "AR_InvoiceHistoryHeader": (
        "InvoiceNo HeaderSeqNo; InvoiceType InvoiceDate ARDivisionNo CustomerNo SalesOrderNo "
        "Comment TaxableSalesAmt NonTaxableSalesAmt FreightAmt SalesTaxAmt DiscountAmt "
        "UDF_ORDERLANE_KEY DateUpdated"
    ),
    "AR_InvoiceHistoryDetail": (
        "InvoiceNo HeaderSeqNo DetailSeqNo; ItemCode ItemType ItemCodeDesc QuantityShipped "
        "UnitPrice ExtensionAmt WarehouseCode"
    ),
    "SO_SalesOrderHistoryHeader": (
        "SalesOrderNo; OrderStatus ARDivisionNo CustomerNo Comment UDF_ORDERLANE_KEY DateUpdated"
    ),
    "AR_Salesperson": "SalespersonDivisionNo SalespersonNo; SalespersonName",
    "AR_TermsCode": "TermsCode; TermsCodeDesc DaysBeforeDue",
    "SY_SalesTaxSchedule": "TaxSchedule; TaxScheduleDesc",
    "SY_SalesTaxScheduleDetail": "TaxSchedule TaxCode;",
    "SY_SalesTaxCodeDetail": "TaxCode TaxClass; SalesTaxable TaxRate",
    "GL_FiscalYearDetail": "FiscalYear FiscalPeriod; PeriodEndDate",
    "CI_Options": "; NumberOfDecimalPlacesInPrice",
    "AR_Options": "; AgeInvoicesBy CurrentFiscalYr CurrentPeriod",
    "SO_Options": "; EnablePurchaseControl SelectItemsBasedOn ControlPurchasesBasedOn",
}

# State that SData does not serve. The vault stores no card number.
INTERNAL_TABLES = {
    "NumberSequence": "TableName; LastNumber",
    "CardVault": "CreditCardGUID; ApprovalIndicator",
    "CardAuthorization": (
        "CreditCardTransactionID; CreditCardGUID CreditCardAuthorizationNo ApprovalIndicator "
        "Amount CustomerNo SalesOrderNo"
    ),
}

MAX_LENGTHS = {
    "ARDivisionNo": 2,
    "CustomerNo": 20,
    "CustomerName": 50,
    "AddressLine1": 40,
    "AddressLine2": 40,
    "AddressLine3": 40,
    "City": 30,
    "State": 2,
    "ZipCode": 10,
    "CountryCode": 3,
    "TelephoneNo": 20,
    "EmailAddress": 250,
    "PriceLevel": 1,
    "Comment": 30,
    "CommentText": 2048,
    "CustomerPONo": 30,
    "CheckNoForDeposit": 10,
    "OtherPaymentTypeRefNo": 10,
    "ShipToCode": 4,
    "ItemCode": 30,
    "ItemCodeDesc": 30,
    "WarehouseCode": 3,
    "SalespersonDivisionNo": 2,
    "SalespersonNo": 4,
    "TermsCode": 2,
    "TaxSchedule": 9,
    "SalesOrderNo": 7,
    "InvoiceNo": 7,
}
