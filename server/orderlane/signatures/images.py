"""The validation and storage of signature images."""

import asyncio
import os
import zlib
from http import HTTPStatus
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError

MAX_IMAGE_BYTES = 512 * 1024
PNG_HEADER = b"\x89PNG\r\n\x1a\n"


def is_png(content: bytes) -> bool:
    """Check the header, each chunk's CRC and the required chunks. The pixels are not decoded."""
    chunk_types = []
    offset = len(PNG_HEADER)
    while offset < len(content):
        # A chunk is a 4-byte data length, a 4-byte type, the data, and a CRC of type and data.
        crc_offset = offset + 8 + int.from_bytes(content[offset : offset + 4])
        chunk = content[offset + 4 : crc_offset]
        offset = crc_offset + 4
        if content[crc_offset:offset] != zlib.crc32(chunk).to_bytes(4):
            return False
        chunk_types.append(chunk[:4])
    return (
        content.startswith(PNG_HEADER)
        and b"IDAT" in chunk_types
        and (chunk_types[0], chunk_types[-1]) == (b"IHDR", b"IEND")
    )


def require_valid_image(content: bytes) -> None:
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            ErrorCode.SIGNATURE_TOO_LARGE,
            f"The image has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}.",
        )
    if not is_png(content):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.SIGNATURE_NOT_PNG,
            "The image is not a complete PNG file.",
        )


def build_image_path(directory: Path, signature_id: UUID) -> Path:
    return directory / f"{signature_id}.png"


async def write_image(path: Path, content: bytes) -> None:
    """Write durably and atomically, so that no reader sees part of an image."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    await aiofiles.os.replace(temporary_path, path)


async def read_image(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()
