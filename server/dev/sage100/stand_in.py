"""The stand-in's state, and the faults that apply to each request."""

import time
from collections import Counter
from http import HTTPStatus
from threading import Lock

from pydantic import SecretStr

from dev.sage100.company import Company
from dev.sage100.protocol import (
    COMPANY_CODE,
    PASSWORD,
    USER_NAME,
    Faults,
    Request,
    Response,
    build_error_page,
)
from dev.sage100.sdata import handle_sdata_request
from dev.sage100.soap import SERVICE_PATH, get_soap_operation, handle_soap_request
from orderlane.erp.connection import ErpConfig


def consume_fault(operations: list[str], operation: str) -> bool:
    if operation not in operations:
        return False
    operations.remove(operation)
    return True


class SageStandIn:
    def __init__(self, company: Company, url: str) -> None:
        self.company = company
        self.url = url
        self.faults = Faults()
        self.operation_counts: Counter[str] = Counter()
        self.lock = Lock()
        # The dev entry sets these two, and the control API reports them.
        self.is_ready = False
        self.received_mail: list[dict[str, str]] = []

    def build_erp_config(self) -> ErpConfig:
        return ErpConfig(
            company_code=COMPANY_CODE,
            web_services_url=self.url + SERVICE_PATH,
            sdata_url=self.url,
            user_name=USER_NAME,
            password=SecretStr(PASSWORD),
        )

    def build_connection_body(self) -> dict[str, object]:
        """Return the body for `PUT /admin/erp-connection`."""
        config = self.build_erp_config().model_dump(mode="json", by_alias=True)
        return config | {"password": PASSWORD, "sqlUrl": ""}

    def handle_request(self, request: Request) -> Response | None:
        """Return the response, or None to close the connection without one."""
        time.sleep(self.faults.delay_seconds)
        if self.faults.is_down:
            return build_error_page(HTTPStatus.SERVICE_UNAVAILABLE)
        is_soap = request.path == SERVICE_PATH
        resource = request.path.partition("(")[0].rpartition("/")[2]
        operation = get_soap_operation(request) if is_soap else resource
        with self.lock:
            self.operation_counts[operation] += 1
            if consume_fault(self.faults.dropped_requests, operation):
                return None
            response = (
                handle_soap_request(self.company, request)
                if is_soap
                else handle_sdata_request(self.company, self.faults, request)
            )
            return None if consume_fault(self.faults.dropped_replies, operation) else response
