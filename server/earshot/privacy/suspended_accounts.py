"""A suspended account gets no token, so an emailed code authorises its export and deletion."""

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.accounts.schemas import CodeCredentials
from earshot.accounts.service import find_user_by_email
from earshot.accounts.sign_in_codes import check_sign_in_code
from earshot.privacy.errors import AccountNotSuspendedError


async def authenticate_suspended_user(session: AsyncSession, credentials: CodeCredentials) -> User:
    """The code is not consumed, so that one code serves an export and then a deletion."""
    await check_sign_in_code(session, credentials.email, credentials.code)
    user = await find_user_by_email(session, credentials.email)
    if user is None or user.state != UserState.SUSPENDED:
        raise AccountNotSuspendedError
    return user
