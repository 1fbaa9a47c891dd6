from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    select,
    type_coerce,
    union_all,
)

from earshot.accounts.models import Block

UserIdOperand = UUID | SQLColumnExpression[UUID]


def build_unblocked_condition(
    user_id: UUID | BindParameter[UUID], other_user_id: UserIdOperand
) -> ColumnElement[bool]:
    """Return a condition that holds when neither user has blocked the other.

    PostgreSQL reads the blocks of `user_id` once, where NOT EXISTS would search them for each row.
    """
    excluded_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )
    return type_coerce(other_user_id, Uuid).not_in(excluded_user_ids)
