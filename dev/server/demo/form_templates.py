from typing import Any

from crew_forms.models import FormTemplate
from demo.records import save_validated


def build_field(key: str, field_type: str, label: str, **options: Any) -> dict[str, Any]:
    return {"key": key, "type": field_type, "label": label, "required": True, **options}


SIGNATURE_FIELD = build_field("signature", "signature", "Signature")

# external_id: (title, fields)
TEMPLATES = {
    "pre-joining": (
        "Pre-joining declaration",
        [
            build_field("takes_medication", "bool", "Are you taking any medication?"),
            build_field(
                "medication",
                "text",
                "Which medication, and what for?",
                required=False,
                requiredIf={"key": "takes_medication", "equals": True},
            ),
            build_field("last_medical_visit", "date", "Date of your last medical visit"),
            build_field("diet", "choice", "Meals on board", options=["No preference", "Halal", "Vegetarian"]),
            SIGNATURE_FIELD,
        ],
    ),
    "uniform": (
        "Uniform and PPE sizes",
        [
            build_field("coverall_size", "choice", "Coverall size", options=["S", "M", "L", "XL", "XXL"]),
            build_field("shoe_size", "text", "Safety shoe size (EU)"),
            build_field("needs_prescription_goggles", "bool", "Do you need prescription goggles?"),
        ],
    ),
    "drug-and-alcohol": (
        "Drug and alcohol policy",
        [
            build_field("has_read_policy", "bool", "Have you read the company's drug and alcohol policy?"),
            build_field("accepts_testing", "bool", "Do you agree to unannounced testing on board?"),
            SIGNATURE_FIELD,
        ],
    ),
    "bank-details": (
        "Bank details",
        [
            build_field("bank_name", "text", "Bank"),
            build_field("account_holder", "text", "Account holder"),
            build_field("account_number", "text", "Account number"),
        ],
    ),
    "mid-contract": (
        "Mid-contract welfare and travel home questionnaire",
        [
            build_field("rest", "choice", "Do you get enough rest?", options=["Always", "Usually", "Rarely"]),
            build_field("home_airport", "text", "Airport nearest to your home"),
            build_field("remarks", "text", "Anything else you want to tell us", required=False),
        ],
    ),
}


def load_form_templates() -> None:
    for external_id, (title, fields) in TEMPLATES.items():
        save_validated(FormTemplate(external_id=external_id, title=title, fields=fields))
