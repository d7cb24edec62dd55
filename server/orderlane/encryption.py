"""Encryption at rest for stored credentials, with a key derived from `SECRET_KEY`."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from orderlane.config import Settings


def create_cipher(settings: Settings) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"orderlane credentials")
    key = derivation.derive(settings.secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
