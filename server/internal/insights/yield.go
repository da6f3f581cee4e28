package insights

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/energy"
	"voisol/internal/rollup"
)

const (
	yieldDayCount           = 3
	minReportedPercent      = 80
	minMedianDailyWhPerKWp  = 500
	minPeerCount            = 5
	lowFractionOfPeerMedian = 0.5
)

// homeYield is the production of a home that reported enough of the yield period.
type homeYield struct {
	home     *schemeHome
	whPerKWp float64
	hasGaps  bool
}

// peerSet holds the homes whose median a home is compared with, itself included.
type peerSet struct {
	scope          rollup.Scope
	yields         []homeYield
	medianWhPerKWp float64
}

func newPeerSet(scope rollup.Scope, yields []homeYield) *peerSet {
	if len(yields) < minPeerCount {
		return nil
	}
	values := make([]float64, len(yields))
	for index, yield := range yields {
		values[index] = yield.whPerKWp
	}
	return &peerSet{scope: scope, yields: yields, medianWhPerKWp: computeMedian(values)}
}

// readYieldRatios returns, by home key, each home's Wh per kWp divided by the median of its peers.
// A home with too few readings or peers is absent.
func readYieldRatios(tx *gorm.DB, allHomes []schemeHome, now time.Time) (map[int64]float64, error) {
	period := calendar.DaysBefore(now, yieldDayCount)
	yields, err := listYields(tx, allHomes, period)
	if err != nil {
		return nil, err
	}
	yieldsByGroup := map[string][]homeYield{}
	for _, yield := range yields {
		groupID := yield.home.getGroupID()
		yieldsByGroup[groupID] = append(yieldsByGroup[groupID], yield)
	}

	schemePeers := newPeerSet(rollup.Scope{}, yields)
	ratios := map[int64]float64{}
	for groupID, members := range yieldsByGroup {
		peers := newPeerSet(rollup.Scope{GroupID: groupID}, members)
		if groupID == "" || peers == nil {
			peers = schemePeers
		}
		if peers == nil || peers.medianWhPerKWp < minMedianDailyWhPerKWp*yieldDayCount {
			continue
		}
		for _, yield := range members {
			median, err := peers.readMedianFor(tx, yield, period)
			if err != nil {
				return nil, err
			}
			if median > 0 {
				ratios[yield.home.Key] = yield.whPerKWp / median
			}
		}
	}
	return ratios, nil
}

func listYields(tx *gorm.DB, allHomes []schemeHome, period calendar.Period) ([]homeYield, error) {
	sumsByHome, err := rollup.SumByHome(tx, rollup.Scope{}, period)
	if err != nil {
		return nil, err
	}
	intervalCount := period.CountIntervals()
	var yields []homeYield
	for index := range allHomes {
		home := &allHomes[index]
		sums := sumsByHome[home.Key]
		if home.isActive() && 100*sums.ReadingCount >= minReportedPercent*intervalCount {
			yields = append(yields, homeYield{
				home:     home,
				whPerKWp: float64(sums.ProductionWh()) / home.PeakKWp,
				hasGaps:  sums.ReadingCount < intervalCount,
			})
		}
	}
	return yields, nil
}

// readMedianFor returns the peers' median on the intervals that a home reported, so that a gap
// at midday is not flagged as low yield. Leaving intervals out can only lower the median,
// so the intervals are read only for a home that would otherwise be flagged.
func (p *peerSet) readMedianFor(tx *gorm.DB, yield homeYield, period calendar.Period) (float64, error) {
	if !yield.hasGaps || yield.whPerKWp >= lowFractionOfPeerMedian*p.medianWhPerKWp {
		return p.medianWhPerKWp, nil
	}
	gaps, err := rollup.ListGaps(tx, yield.home.Key, period)
	if err != nil {
		return 0, err
	}
	excludedWh := map[int64]int64{}
	for _, gap := range gaps {
		err := rollup.SumIntervalsByHome(tx, p.scope, gap, func(homeKey int64, sums energy.Sums) {
			excludedWh[homeKey] += sums.ProductionWh()
		})
		if err != nil {
			return 0, err
		}
	}
	values := make([]float64, len(p.yields))
	for index, peer := range p.yields {
		values[index] = peer.whPerKWp - float64(excludedWh[peer.home.Key])/peer.home.PeakKWp
	}
	return computeMedian(values), nil
}
