"""Encrypts credentials with a key that is derived from SECRET_KEY and the company, so a copied value is useless."""

from base64 import urlsafe_b64encode
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import TypeAdapter

from ajour.domain.integrations import Credentials, SyncError, SyncErrorCode

CREDENTIALS_ADAPTER: TypeAdapter[Credentials] = TypeAdapter(Credentials)


def encrypt_credentials(credentials: Credentials, company_id: UUID, secret_key: str) -> bytes:
    return build_cipher(company_id, secret_key).encrypt(CREDENTIALS_ADAPTER.dump_json(credentials))


def decrypt_credentials(ciphertext: bytes, company_id: UUID, secret_key: str) -> Credentials:
    try:
        return CREDENTIALS_ADAPTER.validate_json(build_cipher(company_id, secret_key).decrypt(ciphertext))
    except InvalidToken:
        raise SyncError(SyncErrorCode.CREDENTIALS_UNREADABLE, "ciphertext does not match SECRET_KEY") from None


def build_cipher(company_id: UUID, secret_key: str) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=company_id.bytes, info=b"integration credentials")
    return Fernet(urlsafe_b64encode(derivation.derive(secret_key.encode())))
