"""bcrypt hashing, off the event loop."""

from asyncio import to_thread

import bcrypt

MAX_PASSWORD_BYTES = 72


async def hash_password(password: str, rounds: int) -> str:
    return (await to_thread(bcrypt.hashpw, password.encode(), bcrypt.gensalt(rounds))).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    encoded_password = password.encode()
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    return await to_thread(bcrypt.checkpw, encoded_password, password_hash.encode())
