from sqlalchemy import update

from orderlane.transactions.models import Submission


async def update_submissions(session, **values):
    await session.execute(update(Submission).values(**values))
    await session.commit()
