from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.age import is_old_enough
from earshot.accounts.errors import (
    AccountSuspendedError,
    EmailSuspendedError,
    ProfileRequiredError,
    UnderageError,
)
from earshot.accounts.models import Role, User, UserState
from earshot.accounts.schemas import UserFields, UserResponse, UserUpdate, VerifyRequest
from earshot.accounts.sign_in_codes import check_sign_in_code
from earshot.badges.service import list_awarded_badges
from earshot.core.clock import get_current_time
from earshot.core.database import lock_rows
from earshot.core.errors import UnauthenticatedError


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def lock_active_user(session: AsyncSession, user: User) -> None:
    """Lock and refresh the caller's row. Refuse an account that was closed concurrently."""
    await lock_rows(session, User, [user.id])
    if user.state != UserState.ACTIVE:
        raise UnauthenticatedError


async def sign_in(session: AsyncSession, request: VerifyRequest) -> User:
    """Consume the code and return its user, creating the account on first use."""
    sign_in_code = await check_sign_in_code(session, request.email, request.code)
    user = await find_user_by_email(session, request.email) or await _create_user(session, request)
    if user.state == UserState.SUSPENDED:
        raise AccountSuspendedError
    # A deleted account keeps its email only while it is under a suspension.
    if user.state == UserState.DELETED:
        raise EmailSuspendedError
    await session.delete(sign_in_code)
    return user


async def _create_user(session: AsyncSession, request: VerifyRequest) -> User:
    if request.birth_date is None or request.display_name is None:
        raise ProfileRequiredError
    if not is_old_enough(request.birth_date, get_current_time().date()):
        raise UnderageError
    user = User(
        email=request.email, display_name=request.display_name, birth_date=request.birth_date
    )
    session.add(user)
    await session.flush()
    return user


async def update_user(session: AsyncSession, user: User, update: UserUpdate) -> None:
    await lock_active_user(session, user)
    values = update.model_dump(by_alias=False, exclude_none=True, exclude={"roles"})
    for name, value in values.items():
        setattr(user, name, value)
    if update.roles is not None:
        fixed_roles = set(user.roles) - {Role.BAND, Role.VENUE}
        user.roles = _sort_roles(fixed_roles.union(update.roles))


async def enable_role(session: AsyncSession, user: User, role: Role) -> None:
    await lock_active_user(session, user)
    user.roles = _sort_roles({*user.roles, role})


def _sort_roles(roles: set[str]) -> list[str]:
    return [role for role in Role if role in roles]


async def build_user_response(session: AsyncSession, user: User) -> UserResponse:
    badges = await list_awarded_badges(session, user.id)
    return UserResponse(**vars(UserFields.model_validate(user)), badges=badges)
