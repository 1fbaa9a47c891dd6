from datetime import date

MINIMUM_AGE_YEARS = 16


def is_old_enough(birth_date: date, today: date) -> bool:
    # Tuples are compared because February 29 does not exist in every year.
    qualifying_birthday = (birth_date.year + MINIMUM_AGE_YEARS, birth_date.month, birth_date.day)
    return qualifying_birthday <= (today.year, today.month, today.day)
