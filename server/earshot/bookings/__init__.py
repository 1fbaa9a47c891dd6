"""The booking state machine.

The modules of this package hold what several steps share. Each subpackage imports those modules and
the subpackages before it: slots, offers, negotiations, agreements, applications. Applications come
last because their responses embed the slot, the latest proposal and the agreement. Only `router`
and `withdrawals` import subpackages.
"""
