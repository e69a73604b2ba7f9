import factory

from company.models import Company


class CompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Company

    crewing_phone = "+62 21 0000 0100"
    emergency_phone = "+62 811 0000 0199"
    complaint_procedure = "Speak to your head of department first."
