"""The stand-in's HTTP server. It uses threads and sockets so that it can drop a connection."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl, unquote, urlsplit

from dev.sage100.company import Company
from dev.sage100.control import handle_control_request
from dev.sage100.protocol import Request, Response
from dev.sage100.stand_in import SageStandIn

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_SECONDS = 0.02


class SageServer(ThreadingHTTPServer):
    request_queue_size = 512

    def __init__(self, company: Company, port: int) -> None:
        super().__init__((LOOPBACK_HOST, port), RequestHandler)
        self.sage = SageStandIn(company, f"http://{LOOPBACK_HOST}:{self.server_port}")


class RequestHandler(BaseHTTPRequestHandler):
    server: SageServer
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def handle(self) -> None:
        # A client that times out disconnects before the response.
        with suppress(ConnectionError):
            super().handle()

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Keep the access log out of the console."""

    def dispatch_request(self) -> None:
        url = urlsplit(self.path)
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        query = dict(parse_qsl(url.query, keep_blank_values=True))
        request = Request(self.command, unquote(url.path), query, self.headers, body)
        if request.path.startswith("/control/"):
            self.write_response(handle_control_request(self.server.sage, request))
        elif response := self.server.sage.handle_request(request):
            self.write_response(response)
        else:
            self.close_connection = True

    def write_response(self, response: Response) -> None:
        body = response.body.encode()
        self.send_response(response.status)
        self.send_header("Content-Type", f"{response.content_type}; charset=utf-8")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    do_GET = do_POST = do_PUT = do_DELETE = dispatch_request  # noqa: N815 - http.server's names


@contextmanager
def run_sage_server(company: Company, port: int = 0) -> Iterator[SageStandIn]:
    """Serve `company` on loopback from a thread. Port 0 selects a free port."""
    with SageServer(company, port) as server:
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
        try:
            yield server.sage
        finally:
            server.shutdown()
