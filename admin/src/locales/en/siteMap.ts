export const siteMap = {
  description: "The base map and the paths that the app’s directions follow.",
  upload: "Upload a map",
  empty: {
    title: "No map yet",
    description:
      "Upload a GeoJSON file with the site’s paths, lifts and buildings. You’ll see a preview before anything changes.",
  },
  mapLabel: "Map of the site, with its closures",
  mapHint: "Click a path or lift to select it",
  allLevels: "All levels",
  edgeKinds: { path: "Path", road: "Road", stairs: "Stairs", ramp: "Ramp", lift: "Lift" },
  statuses: { selected: "Selected", closed: "Closed", planned: "Planned" },
  selection: {
    title: "Close a lift or path",
    description: "Select it on the map or find it by name.",
    search: "Find a lift or path",
    length: "{{meters, number}} m selected",
    clear: "Clear the selection",
    tooLarge: "That’s too much for one closure. Close it in smaller parts.",
    review: "Review the closure",
  },
  close: {
    title: "Close {{name}}",
    startsAt: { date: "From", time: "Start time", placeholder: "Now" },
    endsAt: { date: "Until", time: "End time", placeholder: "Further notice" },
    invalidPeriod: "Enter times such as 09:30, with the end after the start and in the future.",
    reason: "Reason",
    reasonHint: "Optional. Visitors see it.",
    confirm: "Confirm the closure",
    success: "Closure saved",
  },
  impact: {
    title_one: "{{count}} place would lose step-free access",
    title_other: "{{count}} places would lose step-free access",
    description: "Visitors with a wheelchair or pushchair would have no route to:",
    noneTitle: "Nowhere loses step-free access",
    noneDescription: "Every venue and amenity that has a step-free route would still have one.",
  },
  closures: {
    title: "Closures",
    none: "Every lift and path is open.",
    noEnd: "until further notice",
  },
  end: {
    closed: { action: "Reopen", title: "Reopen {{name}}?" },
    planned: { action: "Remove the closure", title: "Remove the planned closure of {{name}}?" },
    description:
      "The app’s directions will lead visitors this way, unless another closure covers it.",
    success: "Closure removed",
  },
  import: {
    title: "Preview of {{name}}",
    mapLabel: "The uploaded map",
    consequence: "Applying replaces the whole map in the app.",
    unchanged: "Nothing has changed.",
    apply: "Apply this map",
    success: "The new map is in the app",
    feature: "Feature {{number}}",
    refused: "We couldn’t use this file",
    reasons: {
      file_too_large: "It’s larger than 20 MB. Export only the site and its surroundings.",
      invalid_encoding: "It isn’t UTF-8 text. Export it again as GeoJSON with UTF-8 encoding.",
      invalid_json: "It isn’t valid JSON, or it was cut short. Export it again as GeoJSON.",
      not_feature_collection:
        "It isn’t a GeoJSON FeatureCollection. Export GeoJSON, not raw OSM data.",
      unsupported_crs: "It uses another coordinate system. Export it in WGS 84 (EPSG:4326).",
      invalid_feature:
        "Its geometry or properties aren’t valid GeoJSON. Positions must be longitude and latitude in degrees.",
      invalid_level: "Its level must be whole numbers from -99 to 99, such as 1, 0;1 or 0-2.",
      text_too_long: "Its name or instruction is longer than 255 characters. Shorten it.",
      too_many_positions: "Its paths have too many points. Simplify them or export a smaller area.",
      no_paths:
        "It has no walking paths. Draw them as lines with a highway property, such as highway=footway.",
    },
  },
  report: {
    counts: {
      nodeCount: "Path points",
      edgeCount: "Path segments",
      areaCount: "Areas",
      attachedPoiCount: "Pins linked to a path",
      retainedClosureCount: "Closures kept",
    },
    noWarnings: "We found no problems in this map.",
    removed: {
      title: "Closures that would be removed ({{total, number}})",
      description:
        "Their paths aren’t in this map. If they’re still shut, close the redrawn paths afterwards.",
    },
    shortened: {
      title: "Closures that would be shortened ({{total, number}})",
      description: "Part of each isn’t in this map. Check them afterwards.",
    },
    distant: {
      title: "Far from any path ({{total, number}})",
      description: "Draw a path to the entrance, or move the pin.",
    },
    distance: "{{name}}: {{meters, number}} m",
    noPathOnLevel: "{{name}}: no path on its level",
    notStepFree: {
      title: "No step-free route ({{total, number}})",
      description: "Look for a missing junction, unless stairs really are the only way.",
    },
    skipped: {
      title: "Skipped features ({{total, number}})",
      description:
        "These are left out of the map. Up to 50 are listed, by their number in the file.",
    },
    skipReasons: {
      unconnected_lift: "the lift meets fewer than two paths",
      barrier_off_path: "the barrier isn’t on a path",
      not_walkable: "closed to pedestrians",
      unsupported: "not a path, lift, barrier or area",
    },
  },
};
