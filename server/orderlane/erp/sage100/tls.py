"""The TLS context of every HTTP client of the connector."""

import ssl
from functools import cache

import httpx


@cache
def get_ssl_context() -> ssl.SSLContext:
    """A new context loads the CA bundle, which blocks the event loop for tens of milliseconds."""
    return httpx.create_ssl_context()
