package seed

import "time"

// remedy is how the owner of an issue deals with it.
type remedy struct {
	// progress is the comment with which work starts. It is empty for a quick fix.
	progress    string
	resolution  string
	maxDuration time.Duration
}

func buildQuickFix(resolution string) remedy {
	return remedy{resolution: resolution, maxDuration: day}
}

func buildRepair(progress, resolution string) remedy {
	return remedy{progress: progress, resolution: resolution, maxDuration: 9 * day}
}

// finding is one way in which the step with the given prompt fails.
type finding struct {
	prompt string
	value  string
	// rate is the probability per run at an average site.
	rate        float64
	note        string
	renderPhoto renderer
	remedy      remedy
}

var missingMinusSign = finding{
	prompt: "Stockroom freezer temperature", value: "21",
	note:   "Extra check after the power cut. Everything is frozen solid.",
	remedy: buildQuickFix("A typing mistake: the reading was −21 °C. The record has been corrected."),
}

var findings = []finding{
	{
		prompt: "Fire exits are unlocked and clear on both sides", value: "fail", rate: 0.003,
		note:        "The night delivery was left in front of the rear exit. Moved before opening.",
		renderPhoto: renderBlockedExit,
		remedy:      buildQuickFix("Spoke to the haulier. Drivers now unload into the marked bay."),
	},
	{
		prompt: "Floors are clean, dry and free of trip hazards", value: "fail", rate: 0.012,
		note:        "Water on the floor by the produce chiller. Sign put out.",
		renderPhoto: renderSpill,
		remedy:      buildRepair("The drip tray is overflowing. Engineer booked.", "Drain cleared. The floor is dry."),
	},
	{
		prompt: "All shop floor and stockroom lights work", value: "fail", rate: 0.014,
		note:   "Two lights are out above the bakery aisle.",
		remedy: buildRepair("Replacement tubes ordered.", "Both tubes replaced."),
	},
	{
		prompt: "Nothing on sale is past its use-by date", value: "fail", rate: 0.01,
		note:   "Four chicken wraps dated yesterday. Removed and recorded as waste.",
		remedy: buildQuickFix("Food to go is now checked last thing by the closing team."),
	},
	{
		prompt: "Nothing on sale is past its use-by date", value: "fail", rate: 0.008,
		note:   "Yoghurts at the back of the shelf were a day over. Removed.",
		remedy: buildQuickFix("Showed the evening team how to rotate stock."),
	},
	{
		prompt: "Promotions and shelf prices match the till", value: "fail", rate: 0.015,
		note:   "Last week's coffee offer was still on the shelf.",
		remedy: buildQuickFix("Labels reprinted and the rest of the aisle checked."),
	},
	{
		prompt: "Difference between the counted cash and the till report", value: "-20", rate: 0.008,
		note:   "Till 2 is 20.00 short after a recount.",
		remedy: buildRepair("Going through the till journal.", "A cashback payment had not been keyed in."),
	},
	{
		prompt: "Rubbish is in locked bins away from the building", value: "fail", rate: 0.012,
		note:   "The cardboard bin is full, so boxes are stacked beside it.",
		remedy: buildRepair("Asked the contractor for an extra collection.", "Collected, and the yard is clear."),
	},
	{
		prompt: "Dairy fridge temperature", value: "6.8", rate: 0.009,
		note:   "Door was left ajar during filling. The milk probed at 5 °C.",
		remedy: buildQuickFix("Back to 3.4 °C within the hour. No stock lost."),
	},
	{
		prompt: "Dairy fridge temperature", value: "8.6", rate: 0.005,
		note:   "The fan is noisy and the top shelf feels warm.",
		remedy: buildRepair("Refrigeration engineer called.", "Fan motor replaced. Holding at 3 °C."),
	},
	{
		prompt: "Meat and fish fridge temperature", value: "5.3", rate: 0.003,
		note:   "Packs were covering the air vent.",
		remedy: buildQuickFix("Restacked below the load line. Now 2.1 °C."),
	},
	{
		prompt: "Display freezer temperature", value: "-14.5", rate: 0.005,
		note:   "Heavy ice on the back panel.",
		remedy: buildRepair("Stock moved out for a full defrost.", "Defrosted and restocked at −21 °C."),
	},
	{
		prompt: "Door seals are clean and intact", value: "fail", rate: 0.012,
		note:        "Seal torn along the bottom of door 3.",
		renderPhoto: renderTornSeal,
		remedy:      buildRepair("New seal ordered.", "New seal fitted and the door closes properly."),
	},
	{
		prompt: "Door seals are clean and intact", value: "fail", rate: 0.007,
		note:   "Mould in the folds of the dairy fridge seal.",
		remedy: buildQuickFix("Cleaned, and added to the weekly cleaning rota."),
	},
	{
		prompt: "Hand basins have hot water, soap and paper towels", value: "fail", rate: 0.04,
		note:   "No soap at the deli basin.",
		remedy: buildQuickFix("Refilled. Spares are now kept under the basin."),
	},
	{
		prompt: "Staff wash their hands properly between tasks", value: "fail", rate: 0.2,
		note:   "Went from the till to the hot counter without washing.",
		remedy: buildRepair("Refresher training booked.", "The whole counter team has had the refresher."),
	},
	{
		prompt: "Core temperature of the coolest hot-held food", value: "57.5", rate: 0.1,
		note:   "Sausage rolls on the top shelf. Thrown away.",
		remedy: buildRepair("The top heat lamp has failed. Shelf out of use.", "Lamp replaced. Holding at 70 °C."),
	},
	{
		prompt: "Opened and prepared food is covered and date-labelled", value: "fail", rate: 0.35,
		note:   "Two tubs of sandwich filling have no opening date.",
		remedy: buildQuickFix("Thrown away. A label gun now hangs by the preparation fridge."),
	},
	{
		prompt: "Sanitiser is correctly diluted and left on for its contact time", value: "fail", rate: 0.3,
		note:   "Wiped off at once. The label says 30 seconds.",
		remedy: buildQuickFix("Contact time is now written on each bottle."),
	},
	{
		prompt: "Walls, floors and ceilings are clean and in good repair", value: "fail", rate: 0.25,
		note:   "Cracked floor tiles under the sink.",
		remedy: buildRepair("Logged with maintenance.", "Tiles replaced and regrouted."),
	},
	{
		prompt: "Temperature and cleaning records are complete for the last four weeks", value: "fail", rate: 0.3,
		note:   "Several afternoon checks are missing.",
		remedy: buildQuickFix("The shift leader now confirms the afternoon check at handover."),
	},
	{
		prompt: "Every food handler has an up-to-date training record", value: "fail", rate: 0.2,
		note:   "One new starter has not finished the hygiene course.",
		remedy: buildRepair("Time set aside on the rota.", "Course passed and certificate filed."),
	},
	{
		prompt: "Escape routes are clear, inside and out", value: "fail", rate: 0.06,
		note:        "Boxes are stacked in front of the stockroom exit.",
		renderPhoto: renderBlockedExit,
		remedy:      buildQuickFix("Cleared, and the floor is marked to keep it free."),
	},
	{
		prompt: "Fire doors close fully and none is wedged open", value: "fail", rate: 0.2,
		note:   "The stockroom door was wedged open.",
		remedy: buildQuickFix("Wedge removed and the team reminded."),
	},
	{
		prompt: "Emergency lights are undamaged and their charging indicators are lit", value: "fail", rate: 0.12,
		note:   "No charging light on the unit above the staff entrance.",
		remedy: buildRepair("Electrician booked.", "Battery replaced and tested."),
	},
	{
		prompt: "Extinguishers are in place, sealed and within their service date", value: "fail", rate: 0.1,
		note:   "The tamper seal is missing from the extinguisher by the tills.",
		remedy: buildRepair("Service company called.", "Checked and resealed."),
	},
	{
		prompt: "The horn, lights and reversing alarm work", value: "fail", rate: 0.04,
		note:   "The left work light is out.",
		remedy: buildRepair("Part ordered from the hire company.", "New lamp fitted."),
	},
	{
		prompt: "Battery charge or fuel level", value: "10", rate: 0.04,
		note:   "Not put on charge after the last shift.",
		remedy: buildQuickFix("Charged. A reminder is up by the key cabinet."),
	},
}
