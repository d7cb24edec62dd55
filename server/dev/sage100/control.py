"""A JSON API through which end-to-end tests inspect and change the stand-in."""

import json
from http import HTTPStatus

from dev.sage100.posting import complete_order, post_invoice
from dev.sage100.protocol import Faults, Request, Response
from dev.sage100.stand_in import SageStandIn
from dev.sage100.validation import SageError


def build_json_response(value: object, status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(json.dumps(value), "application/json", status)


def route_request(sage: SageStandIn, request: Request) -> Response:
    company = sage.company
    match [request.method, *request.path.removeprefix("/control/").split("/")]:
        case ["GET", "ready"]:
            status = HTTPStatus.OK if sage.is_ready else HTTPStatus.SERVICE_UNAVAILABLE
            return build_json_response({"isReady": sage.is_ready}, status)
        case ["GET", "connection"]:
            return build_json_response(sage.build_connection_body())
        case ["GET", "tables", table_name] if table_name in company.tables:
            return build_json_response(company.find_rows(table_name, **request.query))
        case ["POST", "tables", table_name] if table_name in company.tables:
            rows = [company.upsert_row(table_name, **row) for row in json.loads(request.body)]
            return build_json_response(rows)
        case ["DELETE", "tables", table_name] if table_name in company.tables:
            company.delete_rows(table_name, **request.query)
            return build_json_response({})
        case ["PUT", "faults"]:
            sage.faults = Faults.model_validate_json(request.body)
            return build_json_response(sage.faults.model_dump(by_alias=True))
        case ["POST", "orders", sales_order_no, "complete"]:
            return build_json_response({"InvoiceNo": complete_order(company, sales_order_no)})
        case ["POST", "invoices", invoice_no, "post"]:
            return build_json_response(post_invoice(company, invoice_no))
        case ["GET", "mail"]:
            return build_json_response(sage.received_mail)
    return build_json_response({"error": "Unknown route or table."}, HTTPStatus.NOT_FOUND)


def handle_control_request(sage: SageStandIn, request: Request) -> Response:
    try:
        with sage.lock:
            return route_request(sage, request)
    except (SageError, TypeError, ValueError) as error:
        return build_json_response({"error": str(error)}, HTTPStatus.BAD_REQUEST)
