package procedure_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

var stepsByRange = map[string]api.Step{
	"0-5":             {Min: new(0.0), Max: new(5.0)},
	"1,5 – 4,1 °C":    {Min: new(1.5), Max: new(4.1), Unit: "°C"},
	"−18°C to −22°C":  {Min: new(-22.0), Max: new(-18.0), Unit: "°C"},
	"-22--18":         {Min: new(-22.0), Max: new(-18.0)},
	"-22 to -18":      {Min: new(-22.0), Max: new(-18.0)},
	"-22 to-18":       {Min: new(-22.0), Max: new(-18.0)},
	"-22 – -18":       {Min: new(-22.0), Max: new(-18.0)},
	"-18 bis -22 °C":  {Min: new(-22.0), Max: new(-18.0), Unit: "°C"},
	"de -22 a -18":    {Min: new(-22.0), Max: new(-18.0)},
	"5 A - 10 A":      {Min: new(5.0), Max: new(10.0), Unit: "A"},
	"400 - 1 200":     {Min: new(400.0), Max: new(1200.0)},
	"2 bis 7":         {Min: new(2.0), Max: new(7.0)},
	"mind. 65 °C":     {Min: new(65.0), Unit: "°C"},
	"≤ -18":           {Max: new(-18.0)},
	"63 °C or above":  {Min: new(63.0), Unit: "°C"},
	"4.1 ± 0.1":       {Min: new(4.0), Max: new(4.2)},
	"max 1.250,5 ppm": {Max: new(1250.5), Unit: "ppm"},
}

func TestRangeColumnMakesNumberStep(t *testing.T) {
	t.Parallel()
	for text, expected := range stepsByRange {
		t.Run(text, func(t *testing.T) {
			step := getFirstStep(previewLines(t, "File.csv", "Check;Range", "Probe;"+text))

			require.Equal(t, api.StepTypeNumber, step.Type)
			require.Equal(t, expected, api.Step{Min: step.Min, Max: step.Max, Unit: step.Unit})
		})
	}
}

func TestRangeWithDashThatCouldBeMinusSignIsReported(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"-22 -18", "-22 °C -18 °C", "-22 through -18"} {
		t.Run(text, func(t *testing.T) {
			preview := previewLines(t, "File.csv", "Check;Range", "Probe;"+text)

			require.Equal(t, []api.SkippedText{
				{Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningRange), Text: text, RowNumber: 2},
			}, preview.Skipped)
		})
	}
}

func TestColumnsSetStepProperties(t *testing.T) {
	t.Parallel()

	step := getFirstStep(previewLines(t, "File.csv",
		"Check;Type;Min °C;Max (°C);Weight;Required;Critical;Guidance", "Probe;NUMBER;0;4,1;3.0;no;✓;Wipe it first."))

	require.Equal(t, api.Step{
		ID: step.ID, Prompt: "Probe", Type: api.StepTypeNumber, Min: new(0.0), Max: new(4.1), Unit: "°C", Weight: 3,
		Critical: true,
		Training: []api.TrainingItem{{ID: step.Training[0].ID, Kind: api.TrainingItemKindText, Body: "Wipe it first."}},
	}, step)
}

func TestFrenchColumnsSetRangeAndWeight(t *testing.T) {
	t.Parallel()

	step := getFirstStep(previewLines(t, "File.csv",
		"Réf.;Points à contrôler;Valeur cible;Coef.", "F-01;Chambre froide;0 à +3 °C;5"))

	require.Equal(t, api.Step{Min: new(0.0), Max: new(3.0), Weight: 5},
		api.Step{Min: step.Min, Max: step.Max, Weight: step.Weight})
}

func TestTypeColumnIsFoundWithoutHeader(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.csv", "Shop window,photo", "Till float,number")

	require.Equal(t, api.StepTypePhoto, getFirstStep(preview).Type)
}

func TestOptionsColumnMakesChoiceStep(t *testing.T) {
	t.Parallel()

	step := getFirstStep(previewLines(t, "File.csv", "Check,Options", "Floor,Good / Poor / N/A"))

	require.Equal(t, api.StepTypeChoice, step.Type)
	require.Len(t, step.Options, 3)
}

func TestUnusableValueIsReportedAndKeepsStep(t *testing.T) {
	t.Parallel()
	for row, expected := range map[string]api.SkippedText{
		"Probe;slider;;;": {Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningType), Text: "slider"},
		"Probe;;NaN;;":    {Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningMin), Text: "NaN"},
		"Probe;photo;2;;": {Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningMin), Text: "2"},
		"Probe;;8;5;":     {Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningMax), Text: "5"},
		"Probe;;;1,000;":  {Reason: api.SkipReasonValueAmbiguous, Column: new(api.ColumnMeaningMax), Text: "1,000"},
		"Probe;;;;11":     {Reason: api.SkipReasonValueInvalid, Column: new(api.ColumnMeaningWeight), Text: "11"},
	} {
		t.Run(row, func(t *testing.T) {
			expected.RowNumber = 2

			preview := previewLines(t, "File.csv", "Check;Type;Min;Max;Weight", row)

			require.Equal(t, []api.SkippedText{expected}, preview.Skipped)
			require.Equal(t, 1, preview.StepCount)
		})
	}
}
