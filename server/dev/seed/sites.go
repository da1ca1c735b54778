package seed

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

const (
	randomSeed = 1

	firstWorkingHour = 8
	lastWorkingHour  = 19

	zoneLondon    = "Europe/London"
	zoneAmsterdam = "Europe/Amsterdam"
	zoneNewYork   = "America/New_York"

	// The worker login works at these two sites.
	homeStoreName = "Harbour Street"
	depotName     = "North Depot"
)

// performance describes how well a site is run.
type performance struct {
	missedRate float64
	lateRate   float64
	// failureFactor multiplies the rate of each finding.
	failureFactor    float64
	trainingReadRate float64
	// neglectedIssueRate is the share of issues that nobody resolves.
	neglectedIssueRate float64
}

var (
	strong     = performance{0.005, 0.04, 0.5, 0.95, 0}
	average    = performance{0.025, 0.1, 1, 0.75, 0.02}
	struggling = performance{0.11, 0.26, 2.2, 0.35, 0.08}
)

type siteProfile struct {
	name     string
	code     string
	timeZone string
	performance
	workerNames []string
}

var siteProfiles = []siteProfile{
	{homeStoreName, "UK-101", zoneLondon, average, []string{"Priya Nair", "Tom Hughes"}},
	{"Mill Lane", "UK-102", zoneLondon, strong, []string{"Grace Adeyemi", "Owen Price", "Hannah Clarke"}},
	{"Castle Square", "UK-103", zoneLondon, average, []string{"Marek Kowalski", "Ellie Foster", "Yusuf Khan"}},
	{"Station Road", "UK-104", zoneLondon, struggling, []string{"Liam Doyle", "Chloe Bennett"}},
	{"Victoria Park", "UK-105", zoneLondon, strong, []string{"Mei Chen", "Callum Fraser", "Amara Osei"}},
	{"Abbey Gate", "UK-106", zoneLondon, average, []string{"Niamh O'Neill", "Ravi Sharma", "Jack Turner"}},
	{"Riverside Retail Park", "UK-107", zoneLondon, average, []string{"Ioana Popescu", "Ben Walsh", "Zara Malik"}},
	{depotName, "UK-900", zoneLondon, average, []string{"Darren Cole"}},
	{"Amsterdam Zuid", "NL-201", zoneAmsterdam, strong, []string{"Sanne de Vries", "Daan Bakker", "Noor El Amrani"}},
	{"Utrecht Centraal", "NL-202", zoneAmsterdam, average, []string{"Lotte Visser", "Emre Yıldız", "Bram Smit"}},
	{"Brooklyn Heights", "US-301", zoneNewYork, average, []string{"Camila Núñez", "Jamal Carter", "Erin Kim"}},
	{"Boston Seaport", "US-302", zoneNewYork, struggling, []string{"Tyler Brooks", "Linh Nguyen"}},
}

// site simulates the work at one site. It has its own clock and random numbers, so its history does
// not depend on the order in which the sites run.
type site struct {
	*backend
	siteProfile
	demo     *demo
	id       uuid.UUID
	location *time.Location
	random   *rand.Rand
	manager  member
	auditor  member
	// workers starts with the site's fire marshal.
	workers []member
	// plannedUntil is the due time up to which assignments have been planned.
	plannedUntil time.Time
}

func (d *demo) createSites(ctx context.Context) error {
	for index, profile := range siteProfiles {
		input := api.SiteInput{Name: profile.name, Code: profile.code, TimeZone: profile.timeZone}
		response, err := d.client.CreateSiteWithResponse(ctx, input, d.logins[api.RoleAdmin].authoriseRequest)
		if err != nil {
			return err
		}
		location, err := timezone.LoadLocation(profile.timeZone)
		if err != nil {
			return err
		}
		backend, err := startBackend(ctx, d.config, d.dependencies, d.clock.Now())
		if err != nil {
			return err
		}
		d.sites = append(d.sites, &site{
			backend:     backend,
			siteProfile: profile,
			demo:        d,
			id:          response.JSON201.ID,
			location:    location,
			random:      rand.New(rand.NewPCG(randomSeed, uint64(index))),
		})
	}
	return nil
}

func (d *demo) filterSites(isIncluded func(*site) bool) []*site {
	var sites []*site
	for _, site := range d.sites {
		if isIncluded(site) {
			sites = append(sites, site)
		}
	}
	return sites
}

func listSiteIDs(sites []*site) []uuid.UUID {
	return database.MapRows(sites, func(site *site) uuid.UUID { return site.id })
}

func (s *site) isDepot() bool    { return s.name == depotName }
func (s *site) isStore() bool    { return !s.isDepot() }
func (s *site) isDomestic() bool { return s.timeZone == zoneLondon }
func (s *site) isOverseas() bool { return !s.isDomestic() }

func (s *site) sampleBool(probability float64) bool {
	return s.random.Float64() < probability
}

func (s *site) sampleDuration(minimum, maximum time.Duration) time.Duration {
	return (minimum + time.Duration(s.random.Int64N(int64(maximum-minimum)))).Truncate(time.Second)
}

func (s *site) sampleWorker() member {
	return s.workers[s.random.IntN(len(s.workers))]
}

// sampleWorkingTime returns a time after a random delay, put off to the morning if it is at night.
func (s *site) sampleWorkingTime(minDelay, maxDelay time.Duration) time.Time {
	instant := s.clock.Now().Add(s.sampleDuration(minDelay, maxDelay)).In(s.location)
	for instant.Hour() < firstWorkingHour || instant.Hour() > lastWorkingHour {
		instant = instant.Add(time.Hour)
	}
	return instant
}

// sampleMorning returns a time in the site's morning, daysAgo days before today.
func (s *site) sampleMorning(daysAgo int) time.Time {
	year, month, dayOfMonth := s.demo.endTime.In(s.location).Date()
	start := time.Date(year, month, dayOfMonth-daysAgo, firstWorkingHour, 0, 0, 0, s.location)
	return start.Add(s.sampleDuration(0, 3*time.Hour))
}
