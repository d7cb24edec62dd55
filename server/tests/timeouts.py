"""How long a test waits for an event that must happen. Only a failing test reaches it."""

TIMEOUT_SECONDS = 120
