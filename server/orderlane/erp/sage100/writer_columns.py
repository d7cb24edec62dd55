"""Pushed records as Sage columns. A blank column is omitted, so that Sage applies its default."""

from decimal import Decimal

from orderlane.erp.client_types import CardCharge, NewDocument
from orderlane.erp.ids import split_id
from orderlane.erp.sage100.assumptions import COMMENT_ITEM_CODE
from orderlane.transactions.schemas import PushedCustomer, TransactionContent, TransactionLine

Columns = dict[str, str]


def omit_blank_columns(**columns: str) -> Columns:
    return {name: value for name, value in columns.items() if value}


def format_flag(value: bool) -> str:
    return "Y" if value else "N"


def format_decimal(value: Decimal) -> str:
    return format(value, "f")


def build_customer_key(customer_id: str) -> Columns:
    division, number = split_id(customer_id)
    return {"ARDivisionNo": division, "CustomerNo": number}


def build_salesperson_key(salesperson_code: str) -> Columns:
    division, number = split_id(salesperson_code)
    return {"SalespersonDivisionNo": division, "SalespersonNo": number}


def build_header_columns(content: TransactionContent) -> Columns:
    return omit_blank_columns(
        **build_customer_key(content.customer_id),
        **build_salesperson_key(content.salesperson_code),
        ShipToCode=content.ship_to_code,
        WarehouseCode=content.warehouse,
        OrderDate=content.order_date.isoformat(),
        ShipExpireDate=content.ship_date.isoformat(),
        CustomerPONo=content.po,
        DiscountRate=format_decimal(content.discount_pct),
        FreightAmt=format_decimal(content.freight),
    )


def build_line_columns(line: TransactionLine, *, has_price: bool) -> Columns:
    return omit_blank_columns(
        ItemCode=line.item_code,
        QuantityOrdered=format_decimal(line.qty),
        UnitPrice=format_decimal(line.unit_price) if has_price else "",
        PriceOverridden=format_flag(line.is_price_overridden),
        Discount=format_flag(line.discountable),
        DropShip=format_flag(line.drop_ship),
        WarehouseCode=line.warehouse,
    )


def build_comment_lines(comment: str) -> list[Columns]:
    return [{"ItemCode": COMMENT_ITEM_CODE, "CommentText": comment}] if comment else []


def build_deposit_columns(document: NewDocument) -> Columns:
    payment = document.transaction.payment
    if payment is None:
        return {}
    is_check = payment.method == "check"
    return omit_blank_columns(
        PaymentType=document.payment_type,
        DepositAmt=format_decimal(payment.amount),
        CheckNoForDeposit=payment.check_number if is_check else "",
        OtherPaymentTypeRefNo="" if is_check else document.payment_type,
    )


def build_card_columns(charge: CardCharge) -> Columns:
    return omit_blank_columns(
        PaymentType=charge.payment_type,
        CreditCardGUID=charge.token,
        CreditCardAuthorizationNo=charge.authorization_number,
        CreditCardTransactionID=charge.transaction_id,
        TransactionAmt=format_decimal(charge.amount),
    )


def build_customer_columns(customer_id: str, customer: PushedCustomer) -> Columns:
    return omit_blank_columns(
        **build_customer_key(customer_id),
        **build_salesperson_key(customer.salesperson_code),
        CustomerName=customer.name,
        AddressLine1=customer.address1,
        AddressLine2=customer.address2,
        City=customer.city,
        State=customer.state,
        ZipCode=customer.zip,
        CountryCode=customer.country,
        TelephoneNo=customer.phone,
        EmailAddress=customer.email,
        TaxSchedule=customer.tax_schedule,
        TermsCode=customer.terms_code,
        PriceLevel=customer.price_level,
    )
