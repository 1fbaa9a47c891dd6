from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists

from earshot.accounts.models import Block

UserIdOperand = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def build_unblocked_condition(
    first_user_id: UserIdOperand, second_user_id: UserIdOperand
) -> ColumnElement[bool]:
    """Return a condition that holds when neither user has blocked the other."""
    return and_(
        ~exists().where(Block.blocker_id == first_user_id, Block.blocked_id == second_user_id),
        ~exists().where(Block.blocker_id == second_user_id, Block.blocked_id == first_user_id),
    )
