import pytest
from pydantic import ValidationError

from orderlane.config import Settings


def test_an_smtp_host_needs_a_sender_address(settings):
    values = settings.model_dump(exclude={"smtp_host", "smtp_sender_address"})

    with pytest.raises(ValidationError, match="SMTP_HOST needs a sender"):
        Settings(**values, smtp_host="mail.example.com")
