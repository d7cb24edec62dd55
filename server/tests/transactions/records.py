from uuid import uuid4

from orderlane.erp.sage100.idempotency_key import encode_idempotency_key


def build_line(item_code="TEA-CHAI-6", qty="1", unit_price="50.00", **fields):
    return {
        "itemCode": item_code,
        "description": "",
        "qty": qty,
        "unitPrice": unit_price,
        "isPriceOverridden": False,
        "discountable": True,
        "dropShip": False,
        "warehouse": "000",
        **fields,
    }


def build_envelope():
    return {"localId": str(uuid4()), "version": 1, "wasSentBefore": False, "isCancelled": False}


def build_transaction(**fields):
    return {
        **build_envelope(),
        "type": "order",
        "customerId": "01-ALDER",
        "shipToCode": "",
        "salespersonCode": "01-0100",
        "warehouse": "000",
        "orderDate": "2027-03-12",
        "shipDate": "2027-03-15",
        "po": "",
        "comment": "",
        "discountPct": "0",
        "freight": "0",
        "lines": [build_line()],
        "total": "50.00",
        "overrideCredit": False,
        "quoteNumber": None,
        "payment": None,
        "cardPayments": [],
        "signatureId": None,
        "confirmationEmail": None,
        "language": "en",
        **fields,
    }


def build_dock_order(qty, **fields):
    """01-DOCK has 100.00 of credit left, and each unit costs 50.00."""
    return build_transaction(customerId="01-DOCK", lines=[build_line(qty=qty)], **fields)


def build_customer(**fields):
    return {
        **build_envelope(),
        "name": "Tidewater Coffee",
        "address1": "12 Pier Road",
        "address2": "",
        "city": "Astoria",
        "state": "OR",
        "zip": "97103",
        "country": "USA",
        "phone": "",
        "email": "",
        "salespersonCode": "01-0100",
        "taxSchedule": "",
        "termsCode": "",
        "priceLevel": "",
        **fields,
    }


def build_push(*transactions, customers=(), hotlist_changes=()):
    return {
        "customers": list(customers),
        "transactions": list(transactions),
        "hotlistChanges": list(hotlist_changes),
    }


def find_erp_rows(sage, record, table_name="SO_SalesOrderHeader"):
    return sage.company.find_rows(table_name, Comment=encode_idempotency_key(record["localId"]))


def get_outcome(result):
    return result["state"], result["errorCode"]
