"""Password rules, and bcrypt hashing off the event loop."""

from asyncio import to_thread
from http import HTTPStatus
from unicodedata import normalize

import bcrypt

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_BYTES = 72


def encode_password(password: str) -> bytes:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return normalize("NFC", password).encode()


async def hash_password(password: str, rounds: int) -> str:
    """Return the hash of a new `password`, or raise ApiError when its length is out of range."""
    encoded_password = encode_password(password)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.PASSWORD_TOO_SHORT,
            f"The password has fewer than {MIN_PASSWORD_LENGTH} characters.",
            {"minLength": str(MIN_PASSWORD_LENGTH)},
        )
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.PASSWORD_TOO_LONG,
            f"The password has more than {MAX_PASSWORD_BYTES} bytes in UTF-8.",
        )
    return (await to_thread(bcrypt.hashpw, encoded_password, bcrypt.gensalt(rounds))).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    encoded_password = encode_password(password)
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    return await to_thread(bcrypt.checkpw, encoded_password, password_hash.encode())


def build_decoy_hash(rounds: int) -> str:
    """Return a hash that matches no password and costs as much to verify as a real one."""
    return bcrypt.gensalt(rounds).decode() + "." * 31
