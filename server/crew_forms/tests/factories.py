import base64
from datetime import date
from io import BytesIO

import factory
from PIL import Image, ImageDraw

from accounts.tests.factories import UserFactory
from crew_forms.models import FormAssignment, FormTemplate

TEMPLATE_FIELDS = [
    {"key": "takes_medication", "type": "bool", "label": "Do you take medication?", "required": True},
    {"key": "medication", "type": "text", "label": "Which?", "requiredIf": {"key": "takes_medication", "equals": True}},
    {"key": "last_checkup", "type": "date", "label": "Last check-up"},
    {"key": "diet", "type": "choice", "label": "Diet", "options": ["Halal", "Vegetarian"]},
    {"key": "signature", "type": "signature", "label": "Signature"},
]


class FormTemplateFactory(factory.django.DjangoModelFactory):
    """Only takes_medication is always required."""

    class Meta:
        model = FormTemplate

    title = "Health declaration"
    fields = TEMPLATE_FIELDS


class FormAssignmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FormAssignment

    user = factory.SubFactory(UserFactory)
    template = factory.SubFactory(FormTemplateFactory)
    due_date = date(2030, 1, 31)


def build_signature_png(stroke_length=100, size=(300, 100)):
    image = Image.new("1", size, "white")
    ImageDraw.Draw(image).line([(10, 80), (stroke_length, 20)], fill="black", width=3)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_data_url(content):
    return f"data:image/png;base64,{base64.b64encode(content).decode()}"
