from django.apps import AppConfig


class CrewFormsConfig(AppConfig):
    name = "crew_forms"
    verbose_name = "Forms"
