components:
  schemas:
    Recurrence:
      type: string
      enum: [once, daily, weekly, monthly]
