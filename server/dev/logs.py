import logging

import structlog


def configure_console_logging() -> None:
    """Replace the JSON log of every request with plain text of warnings and errors."""
    renderer = structlog.dev.ConsoleRenderer(
        colors=False, exception_formatter=structlog.dev.plain_traceback
    )
    structlog.configure(
        processors=[structlog.processors.add_log_level, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
    logging.basicConfig(force=True)
    logging.getLogger("uvicorn").handlers = logging.getLogger().handlers
