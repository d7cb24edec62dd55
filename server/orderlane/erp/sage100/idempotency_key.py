"""A record's `localId` as the 26 base32 characters that fit Sage's 30-character Comment."""

import re
from base64 import b32decode, b32encode
from uuid import UUID

# The last character carries 3 bits, so only 8 of the 32 characters can end a key.
KEY_PATTERN = re.compile("[A-Z2-7]{25}[AEIMQUY4]")


def encode_idempotency_key(local_id: UUID | str) -> str:
    return b32encode(UUID(str(local_id)).bytes).decode().rstrip("=")


def decode_idempotency_key(text: str) -> str | None:
    """Return the `localId` in `text`, or None when `text` is not a key."""
    if not KEY_PATTERN.fullmatch(text):
        return None
    return str(UUID(bytes=b32decode(f"{text}======")))
