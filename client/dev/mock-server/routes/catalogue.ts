import path from "node:path";
import type { Amenity, Article, Destination, Event, Programme, Venue } from "@meltem/api-client";
import express, { Router } from "express";
import { createDestination } from "../factories/catalogue";

const PHOTO_DIRECTORY = path.resolve(__dirname, "../../../../server/dev/photos");

export interface CatalogueState {
  destination: Destination;
  venues: Venue[];
  events: Event[];
  programmes: Programme[];
  amenities: Amenity[];
  articles: Article[];
}

export function createCatalogueState(): CatalogueState {
  return {
    destination: createDestination(),
    venues: [],
    events: [],
    programmes: [],
    amenities: [],
    articles: [],
  };
}

export function createCatalogueRouter(state: CatalogueState): Router {
  const router = Router();
  router.get("/destination", (_request, response) => response.json(state.destination));
  router.get("/venues", (_request, response) => response.json(state.venues));
  router.get("/events", (_request, response) => response.json(state.events));
  router.get("/programmes", (_request, response) => response.json(state.programmes));
  router.get("/amenities", (_request, response) => response.json(state.amenities));
  router.get("/articles", (_request, response) => response.json(state.articles));
  router.use("/photos", express.static(PHOTO_DIRECTORY));
  return router;
}
