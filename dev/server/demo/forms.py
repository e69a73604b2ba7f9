import base64
import math
from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw

from accounts.models import User
from crew_forms.models import FormAssignment, FormTemplate
from crew_forms.services import accept_form, return_form, save_form_draft, submit_form
from crew_forms.signatures import DATA_URL_PREFIX
from demo.dates import get_date, get_past_time
from demo.records import save_validated

Kind = FormAssignment.Kind


def load_forms(*, rizky: User, maria: User) -> None:
    declaration = assign_form(rizky, "pre-joining", Kind.DECLARATION, due_offset=-2)
    save_form_draft(user=rizky, form_id=declaration.id, answers={"takes_medication": False, "diet": "Halal"})

    uniform = assign_form(rizky, "uniform", Kind.FORM, due_offset=9)
    submit_past_form(uniform, {"coverall_size": "L", "shoe_size": "9", "needs_prescription_goggles": False}, age_days=4)
    return_form(form_id=uniform.id, comment="Please give your shoe size as an EU size, for example 43.")

    policy_answers = {"has_read_policy": True, "accepts_testing": True, "signature": draw_signature()}
    submit_past_form(assign_form(rizky, "drug-and-alcohol", Kind.DECLARATION, due_offset=5), policy_answers, age_days=3)

    bank_details = assign_form(rizky, "bank-details", Kind.FORM, due_offset=-4)
    bank_answers = {"bank_name": "Bank Samudra", "account_holder": "Dewi Pratama", "account_number": "0000 4417 2093"}
    submit_past_form(bank_details, bank_answers, age_days=8)
    accept_form(form_id=bank_details.id)

    assign_form(maria, "mid-contract", Kind.FORM, due_offset=12)
    policy = assign_form(maria, "drug-and-alcohol", Kind.DECLARATION, due_offset=-135)
    submit_past_form(policy, policy_answers, age_days=140)
    accept_form(form_id=policy.id)


def assign_form(user: User, template_external_id: str, kind: FormAssignment.Kind, *, due_offset: int) -> FormAssignment:
    return save_validated(
        FormAssignment(
            external_id=f"{user.external_id}-{template_external_id}",
            user=user,
            template=FormTemplate.objects.get(external_id=template_external_id),
            kind=kind,
            due_date=get_date(due_offset),
        )
    )


def submit_past_form(form: FormAssignment, answers: dict[str, Any], *, age_days: int) -> None:
    submitted_at = get_past_time(days=age_days)
    is_declaration = form.kind == Kind.DECLARATION
    form = submit_form(
        user=form.user,
        form_id=form.id,
        answers=answers,
        signer_name=form.user.profile.full_name if is_declaration else "",
        is_attested=is_declaration,
        signed_at=submitted_at,
    )
    form.submitted_at = submitted_at
    form.save(update_fields=["submitted_at"])
    form.submissions.update(submitted_at=submitted_at)


def draw_signature() -> str:
    """Return a PNG data URL of a looping stroke."""
    image = Image.new("RGB", (900, 300), "white")
    points = [
        (170 + 1.4 * step + 30 * math.cos(step / 11), 160 - 95 * math.exp(-step / 170) * math.sin(step / 11))
        for step in range(420)
    ]
    ImageDraw.Draw(image).line(points, fill="black", width=5, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return DATA_URL_PREFIX + base64.b64encode(output.getvalue()).decode()
