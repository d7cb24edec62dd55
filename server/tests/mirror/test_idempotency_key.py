import pytest

from orderlane.erp.sage100.idempotency_key import decode_idempotency_key, encode_idempotency_key

LOCAL_ID = "00000000-0000-4000-8000-0000000000ff"
KEY = "AAAAAAAAABAABAAAAAAAAAAA74"


def test_encodes_a_local_id_in_26_characters():
    assert encode_idempotency_key(LOCAL_ID) == KEY


def test_decodes_a_key():
    assert decode_idempotency_key(KEY) == LOCAL_ID


@pytest.mark.parametrize("text", ["", "Call before delivery", KEY[:-1], KEY[:-1] + "5", KEY + "A"])
def test_other_text_is_no_key(text):
    assert decode_idempotency_key(text) is None
