import logging

from celery.signals import after_setup_logger, after_setup_task_logger
from django.apps import AppConfig

from operations.log_format import install_formatter


class OperationsConfig(AppConfig):
    name = "operations"

    def ready(self) -> None:
        # uvicorn configures its loggers before it imports the application; Celery does so afterwards.
        install_formatter(logging.getLogger("uvicorn"))
        install_formatter(logging.getLogger("uvicorn.access"))
        after_setup_logger.connect(install_formatter)
        after_setup_task_logger.connect(install_formatter)
