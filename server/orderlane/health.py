"""The route /health."""

from typing import Literal

from fastapi import APIRouter

from orderlane.database import DatabaseSession
from orderlane.erp.admin.schemas import MirrorState
from orderlane.erp.admin.status import load_connection_report
from orderlane.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    database: Literal["ok"]
    erp: MirrorState


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 503 without PostgreSQL. An ERP fault answers 200, because devices can still sync."""
    report = await load_connection_report(session)
    return Health(database="ok", erp=report.mirror.state)
