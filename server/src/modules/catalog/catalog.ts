import { join } from 'node:path';
import { CATALOG_DIRECTORY, readDataDirectory } from './dataFiles.ts';
import {
  courseDefinitionSchema,
  modelDefinitionSchema,
  type CourseDefinition,
  type CourseTiming,
  type ModelDefinition,
} from './definitions.ts';
import { resolveCourse, supportsCourse } from './resolveCourse.ts';
import { modelSchema, type Course, type Model } from './schemas.ts';

export interface Catalog {
  models: Model[];
  findModel(modelCode: string): Model | undefined;
  getModel(modelCode: string): Model;
  /** Returns an empty array for an unknown `modelCode`. */
  listCourses(modelCode: string): Course[];
  findCourse(modelCode: string, courseId: string): Course | undefined;
  findCourseTiming(courseId: string): CourseTiming | undefined;
}

function resolveModel(
  definition: ModelDefinition,
  courseDefinitions: CourseDefinition[],
): { model: Model; courses: Course[] } {
  const courses = courseDefinitions
    .filter(course => supportsCourse(definition, course))
    .map(course => resolveCourse(definition, course));
  const reservableCourseIds = courses
    .filter(course => course.reservable)
    .map(course => course.id);
  return {
    model: modelSchema.parse({ ...definition, reservableCourseIds }),
    courses,
  };
}

/** Reads and validates the data files; throws on the first invalid file. */
export function loadCatalog(directory = CATALOG_DIRECTORY): Catalog {
  const courseDefinitions = readDataDirectory(
    join(directory, 'courses'),
    courseDefinitionSchema,
    course => course.id,
  ).sort((left, right) => left.sortOrder - right.sortOrder);
  const modelDefinitions = readDataDirectory(
    join(directory, 'models'),
    modelDefinitionSchema,
    model => model.modelCode,
  );
  const entries = new Map(
    modelDefinitions.map(definition => [
      definition.modelCode,
      resolveModel(definition, courseDefinitions),
    ]),
  );

  const findModel = (modelCode: string) => entries.get(modelCode)?.model;
  const listCourses = (modelCode: string) =>
    entries.get(modelCode)?.courses ?? [];

  return {
    models: [...entries.values()].map(entry => entry.model),
    findModel,
    getModel(modelCode) {
      const model = findModel(modelCode);
      if (!model) {
        throw new Error(`modelCode "${modelCode}" is not in the catalog`);
      }
      return model;
    },
    listCourses,
    findCourse: (modelCode, courseId) =>
      listCourses(modelCode).find(course => course.id === courseId),
    findCourseTiming: courseId =>
      courseDefinitions.find(course => course.id === courseId)?.timing,
  };
}
