"""The exchange of a card number for a token. Only the ERP's vault stores the number."""

import re
from http import HTTPStatus

from cryptography.fernet import InvalidToken
from pydantic import BaseModel, SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.service import load_company_settings
from orderlane.config import Settings
from orderlane.encryption import decrypt_text, encrypt_text
from orderlane.erp.client import open_erp_client
from orderlane.erp.connection import require_erp_config
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.payments.schemas import CardToken, CardTokenRequest
from orderlane.users.models import User


class VaultedCard(BaseModel):
    """The content of a token, encrypted so that a client cannot name another card in the vault."""

    user_id: str
    payment_type: str
    vault_token: str
    last_four_digits: str


def has_luhn_check_digit(digits: str) -> bool:
    products = (int(digit) * (1 + index % 2) for index, digit in enumerate(reversed(digits)))
    return sum(product // 10 + product % 10 for product in products) % 10 == 0


def normalize_card_number(card_number: SecretStr) -> SecretStr:
    digits = re.sub(r"[\s-]", "", card_number.get_secret_value())
    if not (re.fullmatch("[0-9]{12,19}", digits) and has_luhn_check_digit(digits)):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.CARD_NUMBER_INVALID,
            "cardNumber is not 12 to 19 digits with a valid check digit.",
        )
    return SecretStr(digits)


async def issue_card_token(
    session: AsyncSession, settings: Settings, user: User, request: CardTokenRequest
) -> CardToken:
    card_number = normalize_card_number(request.card_number)
    config = await require_erp_config(session, settings)
    payment_type = (await load_company_settings(session)).card_payment_type
    # The commit returns the connection to the pool for the time of the ERP call.
    await session.commit()
    async with open_erp_client(config) as erp:
        vault_token = await erp.tokenize_card(
            payment_type, card_number, request.expiry_month, request.expiry_year
        )
    card = VaultedCard(
        user_id=user.id,
        payment_type=payment_type,
        vault_token=vault_token,
        last_four_digits=card_number.get_secret_value()[-4:],
    )
    token = encrypt_text(settings, card.model_dump_json())
    return CardToken(token=token, last_four_digits=card.last_four_digits)


def decode_card_token(settings: Settings, user: User, token: str) -> VaultedCard:
    invalid_token_error = ApiError(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        ErrorCode.INVALID_REQUEST,
        "cardToken was not issued to this user.",
        {"field": "cardToken"},
    )
    try:
        card = VaultedCard.model_validate_json(decrypt_text(settings, token))
    except (InvalidToken, ValueError):
        raise invalid_token_error from None
    if card.user_id != user.id:
        raise invalid_token_error
    return card
