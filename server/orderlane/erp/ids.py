"""The ids of customers and salespeople, which are `{division}-{number}`."""


def split_id(division_and_number: str) -> tuple[str, str]:
    division, _, number = division_and_number.partition("-")
    return division, number
